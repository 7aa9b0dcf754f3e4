import {MIN_BATTERY_CAPACITY_PERCENT} from '../../../config/verdictRules';
import {isCapacityLow} from '../../../domain/identity';
import type {BatteryReading} from '../../../domain/identity';

interface BatteryDescription {
  label: string;
  message: string;
}

/** Returns the most serious finding, or null when `reading` gives no result. */
export function describeBattery({
  capacityPercent,
  notices,
}: BatteryReading): BatteryDescription | null {
  if (notices.includes('unknownPart')) {
    return {
      label: 'Unknown battery',
      message:
        'The battery was replaced and can’t be verified, whatever capacity it reports.',
    };
  }
  if (isCapacityLow(capacityPercent)) {
    return {
      label: `Below ${MIN_BATTERY_CAPACITY_PERCENT}%`,
      message:
        'It holds much less charge than when it was new. Expect to replace it soon.',
    };
  }
  if (notices.includes('service')) {
    return {
      label: 'Needs service',
      message: 'The phone reports a worn battery. Expect to replace it soon.',
    };
  }
  if (capacityPercent === null) {
    return null;
  }
  return {
    label: 'Healthy',
    message: `It holds most of its original charge. ${MIN_BATTERY_CAPACITY_PERCENT}% or more passes.`,
  };
}
