import type {PhoneFamily} from '../inspection/types';

/** The menu titles that lead to one Settings page, on each family of phone. */
export type PathsByFamily = Record<PhoneFamily, readonly string[]>;

/** The page that shows the model, the storage and the IMEI. */
export const ABOUT_PAGE_PATHS: PathsByFamily = {
  iphone: ['Settings', 'General', 'About'],
  samsung: ['Settings', 'About phone'],
  pixel: ['Settings', 'About phone'],
  otherAndroid: ['Settings', 'About phone'],
};
