import {MIN_BATTERY_CAPACITY_PERCENT} from '../../config/verdictRules';
import type {IdentityAnswer} from '../inspection/actions';
import type {BatteryDetails, IdentityResult} from '../inspection/types';
import type {Provenance} from './provenance';

export interface BatteryReading extends BatteryDetails {
  capacityPercent: number | null;
}

export function isCapacityLow(capacityPercent: number | null): boolean {
  return (
    capacityPercent !== null && capacityPercent < MIN_BATTERY_CAPACITY_PERCENT
  );
}

/** A notice gives `warn` at any capacity; `pass` requires a capacity. */
export function gradeBattery({
  capacityPercent,
  notices,
}: BatteryReading): IdentityResult {
  if (notices.length > 0 || isCapacityLow(capacityPercent)) {
    return 'warn';
  }
  return capacityPercent === null ? 'skipped' : 'pass';
}

export function createBatteryAnswer(
  reading: BatteryReading,
  provenance: Provenance,
): IdentityAnswer {
  const {capacityPercent, cycleCount, notices} = reading;
  return {
    kind: 'battery',
    result: gradeBattery(reading),
    value: capacityPercent === null ? '' : `${capacityPercent}%`,
    details: {cycleCount, notices},
    ...provenance,
  };
}
