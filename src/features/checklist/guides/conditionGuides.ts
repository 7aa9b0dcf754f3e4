import type {ChecklistGuide, GuideAudience} from './types';

export function getCallGuide({isBuying}: GuideAudience): ChecklistGuide {
  return {
    question: isBuying
      ? 'Does a call with your SIM work?'
      : 'Does a phone call work?',
    description: 'One call tests the network, the earpiece and the ear sensor.',
    instructions: [
      isBuying
        ? 'Put **your own SIM** in and call your voicemail. With no SIM tray, use the line it has.'
        : 'Call your **voicemail** or a friend.',
      'Hold it to your ear. The voice must be **loud and clear**.',
      'The screen must **go dark** at your ear and wake when you lower it.',
    ],
  };
}

export function getChargingGuide({
  isBuying,
  phoneFamily,
}: GuideAudience): ChecklistGuide {
  // U+2011 is a non-breaking hyphen.
  const cable = phoneFamily === 'iphone' ? 'Lightning or USB\u2011C' : 'USB';
  return {
    question: 'Does it charge by cable?',
    description: isBuying
      ? 'A full battery or a wireless pad can hide a broken port.'
      : 'Buyers and trade-in services always try the port.',
    instructions: [
      `Connect a charger or power bank with a **${cable} cable**, not a wireless pad.`,
      'Look for the **lightning bolt** on the battery icon. Charging that is paused by a charge limit or heat is **no fault**.',
      'Move the plug gently. Charging must **not cut out**.',
    ],
  };
}

export function getConditionGuide({
  isBuying,
  phoneFamily,
}: GuideAudience): ChecklistGuide {
  return {
    question: 'Is it free of cracks, bends and liquid damage?',
    description: isBuying
      ? 'Ask to take the case off, and look in good light.'
      : 'Take the case off, and photograph any damage for your listing.',
    instructions: [
      'Look for **cracks** in the screen, the back and the camera glass.',
      'Look along each edge. A **lifting screen** or back means a swollen battery: do not charge it.',
      phoneFamily === 'iphone'
        ? 'If it has a SIM slot, shine a light in. The liquid indicator must **not be red**.'
        : 'Shine a light into the SIM slot. The liquid indicator must **not be red or pink**.',
    ],
  };
}
