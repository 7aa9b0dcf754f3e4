import {ABOUT_PAGE_PATHS} from '../../../domain/device/aboutPagePaths';
import type {LockGuide, LockGuideBuilder} from './lockGuide';

const COMMON_FIELDS = {
  question: 'Does the phone work with any carrier?',
  consequence:
    'The phone only works on one network. That often means it has not been paid off, and the carrier can block it.',
};

const CARRIER_LOCK_ROW = {title: 'About', rowTitle: 'Carrier Lock'};

const IPHONE_GUIDE: LockGuide = {
  ...COMMON_FIELDS,
  settingsPath: ABOUT_PAGE_PATHS.iphone,
  passExample: {
    ...CARRIER_LOCK_ROW,
    rowValue: 'No SIM restrictions',
    caption: 'Unlocked',
  },
  failExample: {...CARRIER_LOCK_ROW, rowValue: 'SIM locked', caption: 'Locked'},
  instructions: [
    'Scroll down to **Carrier Lock**, or **Network Provider Lock**.',
    'If it says **No SIM restrictions**, answer **Yes**.',
    'If it says **SIM locked**, answer **No**.',
  ],
};

/** Android has no common lock status page, so a call is the only proof. */
const ANDROID_GUIDE: LockGuide = {
  ...COMMON_FIELDS,
  settingsPath: ['Settings', 'Network & internet', 'SIMs'],
  passExample: {
    title: 'Another SIM',
    rowTitle: 'Connected',
    rowValue: 'The call rings',
    caption: 'Unlocked',
  },
  failExample: {
    title: 'Another SIM',
    rowTitle: 'Network locked',
    rowValue: 'Enter unlock code',
    caption: 'Locked',
  },
  instructions: [
    'Put in a SIM from **a different carrier** and check that it appears in Settings.',
    'Place a call. If it **rings**, answer **Yes**.',
    'If the phone asks for a **network unlock code**, answer **No**.',
  ],
  note: 'No other SIM with you? Answer Unsure. “SIM lock” in Settings is only the SIM’s PIN.',
};

const SAMSUNG_GUIDE: LockGuide = {
  ...ANDROID_GUIDE,
  settingsPath: ['Settings', 'Connections', 'SIM manager'],
  note: 'No other SIM with you? Some models show it under Connections › More connection settings › Network unlock. If not, answer Unsure.',
};

export const buildCarrierLockGuide: LockGuideBuilder = family => {
  if (family === 'iphone') {
    return IPHONE_GUIDE;
  }
  return family === 'samsung' ? SAMSUNG_GUIDE : ANDROID_GUIDE;
};
