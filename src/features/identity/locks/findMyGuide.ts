import type {PhoneFamily} from '../../../domain/inspection/types';
import {SECURITY_DELAY_NOTE} from './lockGuide';
import type {LockGuideBuilder} from './lockGuide';

interface LocatorPage {
  serviceName: string;
  settingsPath: string[];
  switchName: string;
  openInstruction: string;
  note: string;
}

const GOOGLE_PAGE = {
  serviceName: 'Find Hub',
  switchName: 'Locate phone',
  openInstruction:
    'Open **Find Hub** in Settings. With no account on the phone, it’s already off.',
  note: 'Older phones call it Find My Device.',
};

const LOCATOR_PAGES: Record<PhoneFamily, LocatorPage> = {
  iphone: {
    serviceName: 'Find My',
    settingsPath: ['Settings', 'Name at the top', 'Find My'],
    switchName: 'Find My iPhone',
    openInstruction:
      'Open **Find My iPhone** in Settings. Signing out of the Apple Account turns it off too.',
    note: SECURITY_DELAY_NOTE,
  },
  samsung: {
    serviceName: 'Find My Mobile',
    settingsPath: [
      'Settings',
      'Security and privacy',
      'Lost device protection',
    ],
    switchName: 'Allow finding',
    openInstruction:
      'Open **Find My Mobile** in Settings. With no account on the phone, it’s already off.',
    note: 'Check Google’s Find Hub too, under Settings › Google.',
  },
  pixel: {
    ...GOOGLE_PAGE,
    settingsPath: ['Settings', 'Security & privacy', 'Device finders'],
  },
  otherAndroid: {
    ...GOOGLE_PAGE,
    settingsPath: ['Settings', 'Google', 'Find Hub'],
    note: 'Older phones call it Find My Device. If the maker has its own finder, check that too.',
  },
};

export const buildFindMyGuide: LockGuideBuilder = (family, mode) => {
  const page = LOCATOR_PAGES[family];
  const switchRow = {title: page.serviceName, rowTitle: page.switchName};
  const isOwner = mode === 'own';
  return {
    question: isOwner
      ? `Can you turn ${page.serviceName} off?`
      : `Is ${page.serviceName} turned off?`,
    settingsPath: page.settingsPath,
    passExample: {
      ...switchRow,
      rowValue: 'Off',
      caption: isOwner ? 'Turns off' : 'Off',
    },
    failExample: {
      ...switchRow,
      rowValue: 'On',
      caption: isOwner ? 'Stuck on' : 'Still on',
    },
    instructions: isOwner
      ? [
          page.openInstruction,
          'If you know the **account password**, answer **Yes**. Leave it on until you hand the phone over.',
          'If it’s on and you can’t sign in, answer **No**.',
        ]
      : [
          page.openInstruction,
          'If it’s on, ask the seller to **turn it off** in front of you.',
          'If they cannot or will not, answer **No**.',
        ],
    note: isOwner ? undefined : page.note,
    consequence: `While ${page.serviceName} is on, whoever holds the account can track, lock or erase the phone.`,
  };
};
