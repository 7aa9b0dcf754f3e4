import type {PhoneFamily} from '../../domain/inspection/types';

type PathsByFamily = Record<PhoneFamily, readonly string[]>;

export const IMEI_PATHS: PathsByFamily = {
  iphone: ['Settings', 'General', 'About'],
  samsung: ['Settings', 'About phone'],
  pixel: ['Settings', 'About phone'],
  otherAndroid: ['Settings', 'About phone'],
};

const DIAGNOSTICS_PATH = ['Settings', 'System', 'Device diagnostics'];

export const PARTS_PATHS: PathsByFamily = {
  iphone: ['Settings', 'General', 'About'],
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
