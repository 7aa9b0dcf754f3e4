import {SPEAKER_MIN_FREQUENCY_HZ} from '../../config/audio';
import {BAND_NOISE, BUZZ_RISE, RATTLE} from '../../config/audioAnalysis';
import {calculateQuantile} from '../math/statistics';
import {convertPowerToDb} from './decibels';
import {getRangePower} from './spectrum';
import {getSweepTime, getSweepTimeRange} from './sweep';
import {selectFrames} from './sweepFrames';
import type {SweepFrame} from './sweepFrames';
import type {Range} from './types';

function getBuzzPowers(
  frames: readonly SweepFrame[],
  rangeSeconds: Range,
): number[] {
  return selectFrames(frames, rangeSeconds).map(({spectrum}) =>
    getRangePower(spectrum, RATTLE.buzzRangeHz),
  );
}

/** A small rise is evidence in steady noise, but not in noise that fluctuates. */
function getRequiredRiseDb(quietPowers: number[]): number {
  const [lowDbfs, highDbfs] = BUZZ_RISE.spreadQuantiles.map(quantile =>
    convertPowerToDb(calculateQuantile(quietPowers, quantile)),
  );
  return Math.min(
    BUZZ_RISE.minRiseDb + highDbfs - lowDbfs,
    BUZZ_RISE.maxRiseDb,
  );
}

/**
 * Detects high-frequency noise that is present only while a low tone plays, whether or
 * not it is modulated. `toneLevelDbfs` is the level of that tone.
 */
export function hasBuzzRise(
  alignedFrames: readonly SweepFrame[],
  toneLevelDbfs: number,
): boolean {
  const beforePowers = getBuzzPowers(alignedFrames, [
    0,
    getSweepTime(SPEAKER_MIN_FREQUENCY_HZ),
  ]);
  const afterPowers = getBuzzPowers(alignedFrames, [
    BUZZ_RISE.quietAfterSeconds,
    Infinity,
  ]);
  const quietPower = Math.max(
    calculateQuantile(beforePowers, BAND_NOISE.quantile),
    calculateQuantile(afterPowers, BUZZ_RISE.afterQuantile),
  );
  const buzzPower = Math.max(
    ...BUZZ_RISE.excitationRangesHz.map(rangeHz =>
      calculateQuantile(
        getBuzzPowers(alignedFrames, getSweepTimeRange(rangeHz)),
        BUZZ_RISE.buzzQuantile,
      ),
    ),
  );
  const riseDb = convertPowerToDb(buzzPower) - convertPowerToDb(quietPower);
  const depthDb = toneLevelDbfs - convertPowerToDb(buzzPower - quietPower);
  return (
    riseDb > getRequiredRiseDb(beforePowers) && depthDb < RATTLE.maxDepthDb
  );
}
