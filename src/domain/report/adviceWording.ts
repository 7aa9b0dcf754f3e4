import type {InspectionMode} from '../inspection/types';

/** The sentences of "What this means" that differ between a buyer and an owner. */
interface AdviceWording {
  green: string;
  incomplete: string;
  wornBattery: string;
  unknownPart: string;
  lessStorage: string;
  singleFault: string;
  multipleFaults: string;
  describeLocks: (lockList: string) => string;
  describeDiscount: (discountPct: number) => string;
  describeLastStep: (isImeiClear: boolean, isErased: boolean) => string | null;
}

export const ADVICE_WORDING: Record<InspectionMode, AdviceWording> = {
  buying: {
    green: 'Nothing that was checked rules this phone out.',
    incomplete: 'Too little is confirmed to call this phone safe to pay for.',
    wornBattery:
      'Expect to charge the phone often and to replace the battery soon.',
    unknownPart:
      'An unverified part can be of lower quality, and the phone may have lost its water resistance.',
    lessStorage:
      'The price should match the storage that the phone really has.',
    singleFault: 'You would have to repair the fault or live with it.',
    multipleFaults: 'You would have to repair the faults or live with them.',
    describeLocks: lockList =>
      `Confirm ${lockList} first: no price makes up for a locked phone.`,
    describeDiscount: discountPct => `Asking for ${discountPct}% off is fair.`,
    describeLastStep: describeBuyerLastStep,
  },
  own: {
    green:
      'Nothing that was checked rules out a sale, and this report can back up your price.',
    incomplete: 'Too little is confirmed to convince a buyer or an insurer.',
    wornBattery: 'Replace the battery, or state its health in your listing.',
    unknownPart:
      'Disclose what was replaced, and keep the repair receipts to hand.',
    lessStorage: 'Correct the storage in your listing.',
    singleFault: 'Fix the fault, or mention it in your listing.',
    multipleFaults: 'Fix the faults, or mention them in your listing.',
    describeLocks: lockList =>
      `Confirm ${lockList} first: a careful buyer will not pay before that.`,
    describeDiscount: discountPct =>
      `As it is, expect a buyer to ask for about ${discountPct}% off.`,
    describeLastStep: (_isImeiClear, isErased) =>
      isErased
        ? null
        : 'Back the phone up, sign out and erase it before you hand it over.',
  },
};

function describeBuyerLastStep(
  isImeiClear: boolean,
  isErased: boolean,
): string {
  if (!isImeiClear) {
    const eraseCondition = isErased ? '' : ' and the phone is erased';
    return `OnceOver cannot see blacklists or unpaid finance, so pay only once the IMEI is looked up${eraseCondition}.`;
  }
  return isErased
    ? 'The IMEI was clear and the phone was erased. A phone can still be blacklisted later, so keep a record of the sale.'
    : 'Pay only once the phone is erased and activated in front of you.';
}
