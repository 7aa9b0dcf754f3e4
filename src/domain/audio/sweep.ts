import {SWEEP} from '../../config/audio';
import type {Range} from './types';

const GROWTH_PER_SECOND =
  Math.log(SWEEP.endFrequencyHz / SWEEP.startFrequencyHz) /
  SWEEP.durationSeconds;

/** Returns the frequency in hertz at `timeSeconds` after the sweep starts. */
export function getSweepFrequency(timeSeconds: number): number {
  return SWEEP.startFrequencyHz * Math.exp(GROWTH_PER_SECOND * timeSeconds);
}

/** Returns the seconds that the sweep takes to reach `frequencyHz`. */
export function getSweepTime(frequencyHz: number): number {
  return Math.log(frequencyHz / SWEEP.startFrequencyHz) / GROWTH_PER_SECOND;
}

export function getSweepTimeRange(rangeHz: Range): Range {
  return [getSweepTime(rangeHz[0]), getSweepTime(rangeHz[1])];
}

export function shiftRange(range: Range, offset: number): Range {
  return [range[0] + offset, range[1] + offset];
}

export function isInRange(value: number, range: Range): boolean {
  return value >= range[0] && value <= range[1];
}
