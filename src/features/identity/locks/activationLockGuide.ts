import type {PhoneFamily} from '../../../domain/inspection/types';
import type {ExampleScreen} from '../illustrations/exampleScreen';
import {SECURITY_DELAY_NOTE} from './lockGuide';
import type {LockGuideBuilder} from './lockGuide';

interface AccountPage {
  settingsPath: string[];
  title: string;
  accountName: string;
  signedOutRow: Pick<ExampleScreen, 'rowTitle' | 'rowValue'>;
  openInstruction: string;
  signOutInstruction: string;
  note: string;
}

const ANDROID_PAGE = {
  title: 'Accounts',
  accountName: 'Google Account',
  signedOutRow: {rowTitle: 'Add account', rowValue: 'None on this phone'},
  openInstruction: 'Open the **list of accounts** in Settings.',
  note: 'A factory reset doesn’t remove this lock. The accounts have to come off first.',
};

const ACCOUNT_PAGES: Record<PhoneFamily, AccountPage> = {
  iphone: {
    settingsPath: ['Settings', 'Name at the top', 'Sign Out'],
    title: 'Settings',
    accountName: 'Apple Account',
    signedOutRow: {rowTitle: 'Apple Account', rowValue: 'Sign in'},
    openInstruction: 'Open **Settings** and look at the very top.',
    signOutInstruction:
      'A name there is normal. Ask the seller to **sign out** in front of you.',
    note: SECURITY_DELAY_NOTE,
  },
  samsung: {
    ...ANDROID_PAGE,
    settingsPath: ['Settings', 'Accounts and backup', 'Manage accounts'],
    signOutInstruction:
      'Ask the seller to **remove every Google account** and **sign out of the Samsung account** in front of you.',
  },
  pixel: {
    ...ANDROID_PAGE,
    settingsPath: ['Settings', 'Passwords, passkeys & accounts'],
    signOutInstruction:
      'Ask the seller to **remove every Google account** in front of you.',
  },
  otherAndroid: {
    ...ANDROID_PAGE,
    settingsPath: ['Settings', 'Accounts'],
    signOutInstruction:
      'Ask the seller to **remove every Google account** and **the maker’s account**, such as Xiaomi, in front of you.',
  },
};

export const buildActivationLockGuide: LockGuideBuilder = (family, mode) => {
  const page = ACCOUNT_PAGES[family];
  const accountRow = {title: page.title, rowValue: page.accountName};
  const commonFields = {
    question: 'Is the phone signed out of the previous owner’s account?',
    consequence:
      'The phone is still tied to someone else’s account. They can lock or erase it at any time, and only they can release it.',
  };
  if (mode === 'own') {
    return {
      ...commonFields,
      settingsPath: page.settingsPath.filter(name => name !== 'Sign Out'),
      passExample: {...accountRow, rowTitle: 'Your name', caption: 'Yours'},
      failExample: {
        ...accountRow,
        rowTitle: 'Another name',
        caption: 'Someone else’s',
      },
      instructions: [
        page.openInstruction,
        'If you see **only your own account**, or none, answer **Yes**.',
        'If someone else’s is there and you can’t remove it, answer **No**.',
      ],
    };
  }
  return {
    ...commonFields,
    settingsPath: page.settingsPath,
    passExample: {
      ...page.signedOutRow,
      title: page.title,
      caption: 'Signed out',
    },
    failExample: {
      ...accountRow,
      rowTitle: 'Seller’s name',
      caption: 'Still signed in',
    },
    instructions: [
      page.openInstruction,
      page.signOutInstruction,
      'If they cannot or will not, answer **No**.',
    ],
    note: page.note,
  };
};
