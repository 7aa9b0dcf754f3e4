import {ABOUT_PAGE_PATHS} from '../../../domain/device/aboutPagePaths';
import type {PathsByFamily} from '../../../domain/device/aboutPagePaths';
import type {ChecklistGuide, GuideAudience} from './types';

const MANAGEMENT_PATHS: PathsByFamily = {
  iphone: ['Settings', 'General', 'VPN & Device Management'],
  samsung: ['Settings', 'Security and privacy', 'More security settings'],
  pixel: ['Settings', 'Security & privacy', 'More security & privacy'],
  otherAndroid: ['Settings', 'Security'],
};

const ERASE_PATHS: PathsByFamily = {
  iphone: [
    'Settings',
    'General',
    'Transfer or Reset',
    'Erase All Content and Settings',
  ],
  samsung: ['Settings', 'General management', 'Reset', 'Factory data reset'],
  pixel: ['Settings', 'System', 'Reset options', 'Erase all data'],
  otherAndroid: ['Settings', 'System', 'Reset', 'Erase all data'],
};

export function getListingGuide({
  isBuying,
  phoneFamily,
}: GuideAudience): ChecklistGuide {
  const isIphone = phoneFamily === 'iphone';
  const listing = isBuying ? 'the listing' : 'your listing';
  return {
    question: isBuying
      ? 'Is it the advertised model and storage?'
      : 'Does your listing give the right model and storage?',
    description: isBuying
      ? 'Cheaper models and clones are sold in convincing cases.'
      : 'A buyer will compare every detail with Settings.',
    settingsPath: ABOUT_PAGE_PATHS[phoneFamily],
    instructions: isIphone
      ? [
          `Compare **Model Name** and **Capacity** with ${listing}.`,
          'Open the **App Store**. An “iPhone” that opens Google Play runs Android and is a fake.',
        ]
      : [
          `Compare the **model name** with ${listing}.`,
          'Search Settings for **Storage** and compare the total size.',
        ],
  };
}

export function getManagementGuide({
  isBuying,
  phoneFamily,
}: GuideAudience): ChecklistGuide {
  const financeApp = phoneFamily === 'samsung' ? '**Knox Guard**' : 'a lender';
  const searchInstructions =
    phoneFamily === 'iphone'
      ? [
          'Neither the top of Settings nor About may say **“This iPhone is supervised”**.',
          'Under **VPN & Device Management**, there must be no management profile.',
        ]
      : [
          'The lock screen must not say **“This device belongs to your organization”**.',
          `Open or search for **Device admin apps**. There must be nothing from a company or ${financeApp}.`,
        ];
  return {
    question: 'Is it free of company and finance locks?',
    description: isBuying
      ? 'An employer or lender can lock the phone remotely, months after you pay.'
      : 'A work phone, or one still being paid off, can be locked after you sell it.',
    settingsPath: MANAGEMENT_PATHS[phoneFamily],
    instructions: [
      ...searchInstructions,
      isBuying
        ? 'Management can stay hidden until an erase, so do the last check too.'
        : 'If you find one, ask the company or lender to release the phone.',
    ],
  };
}

export function getBlacklistGuide({isBuying}: GuideAudience): ChecklistGuide {
  return {
    question: 'Is the IMEI clear in a blacklist checker?',
    description: 'OnceOver works offline and cannot see blacklists.',
    instructions: [
      'In a browser, open **your carrier’s IMEI check** or your country’s checker.',
      'Enter the IMEI. It must not be **lost, stolen, blocked** or **unpaid**.',
      isBuying
        ? 'Look it up yourself. A seller’s screenshot proves nothing.'
        : 'If it is listed, ask your carrier to correct the entry.',
    ],
  };
}

export function getProofGuide({isBuying}: GuideAudience): ChecklistGuide {
  return isBuying
    ? {
        question: 'Can the seller show proof of purchase?',
        description: 'It goes in the report, but does not change the verdict.',
        instructions: [
          'Ask for the **receipt**, order email or carrier bill.',
          'Compare its **model** and **IMEI or serial number** with the phone.',
          'If it was bought on a plan, ask to see that it is **paid off**.',
        ],
      }
    : {
        question: 'Do you have proof of purchase?',
        description: 'It reassures a buyer, but does not change the verdict.',
        instructions: [
          'Find the **receipt**, order email or carrier bill.',
          'Check that it shows the **IMEI or serial number**.',
          'Cover your address and card number before you show it.',
        ],
      };
}

export function getEraseGuide({
  isBuying,
  phoneFamily,
  isGuidanceOnly,
}: GuideAudience): ChecklistGuide {
  const isIphone = phoneFamily === 'iphone';
  const preparation = isIphone
    ? 'erase it'
    : 'remove every account and erase it';
  const purpose = isBuying
    ? 'Only this proves that the phone is free of its owner.'
    : 'This protects your data and proves that no lock remains.';
  const answerHint = isBuying
    ? 'If the seller refuses, answer No.'
    : 'Not erasing it yet? Choose Skip.';
  const question = isBuying
    ? 'Was it erased and activated in front of you?'
    : 'Is it erased, and does setup start without your account?';
  return {
    question: isGuidanceOnly ? 'Last, erase and activate it' : question,
    description: isGuidanceOnly ? purpose : `${purpose} ${answerHint}`,
    settingsPath: ERASE_PATHS[phoneFamily],
    instructions: [
      isBuying
        ? `Have the seller **${preparation}** while you watch.`
        : `Back the phone up, then **${preparation}**.`,
      'Start setup and **join Wi-Fi** or a hotspot. The welcome screen alone proves nothing.',
      isIphone
        ? 'Setup must not stop at **iPhone Locked to Owner** or **Remote Management**.'
        : 'Setup must not ask for the **previous PIN or account**, or name a company.',
    ],
  };
}
