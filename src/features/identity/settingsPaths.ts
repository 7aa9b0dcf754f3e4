import {ABOUT_PAGE_PATHS} from '../../domain/device/aboutPagePaths';
import type {PathsByFamily} from '../../domain/device/aboutPagePaths';

const DIAGNOSTICS_PATH = ['Settings', 'System', 'Device diagnostics'];

export const PARTS_PATHS: PathsByFamily = {
  iphone: ABOUT_PAGE_PATHS.iphone,
  samsung: DIAGNOSTICS_PATH,
  pixel: DIAGNOSTICS_PATH,
  otherAndroid: DIAGNOSTICS_PATH,
};

export const BATTERY_PATHS: PathsByFamily = {
  iphone: ['Settings', 'Battery', 'Battery Health'],
  samsung: ['Settings', 'About phone', 'Battery information'],
  pixel: ['Settings', 'Battery', 'Battery health'],
  otherAndroid: ['Settings', 'Battery', 'Battery health'],
};
