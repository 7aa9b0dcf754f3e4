import {SILENCE_DBFS} from '../../config/audioAnalysis';

export const SILENCE_POWER = 10 ** (SILENCE_DBFS / 10);

/** A `power` of 0 gives `SILENCE_DBFS`, never minus infinity. */
export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(Math.max(power, SILENCE_POWER));
}
