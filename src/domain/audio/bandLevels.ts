import {SPEAKER_BAND_EDGES_HZ} from '../../config/audio';
import {BAND_NOISE, SPECTRUM} from '../../config/audioAnalysis';
import {convertPowerToDb} from './decibels';
import {getRangeDensity, getTonePower} from './spectrum';
import {calculateMedian, calculateQuantile} from '../math/statistics';
import {getSweepFrequency, getSweepTimeRange, shiftRange} from './sweep';
import {selectFrames} from './sweepFrames';
import type {SweepFrame} from './sweepFrames';
import type {Range} from './types';

export interface BandMeasurement {
  rangeHz: Range;
  tonePower: number;
  noisePower: number;
  /** The tone and the noise together, above the noise alone. At least 0. */
  levelDb: number;
}

/** Returns the bands that a recording at `sampleRateHz` contains. */
export function getBandRanges(sampleRateHz: number): Range[] {
  return SPEAKER_BAND_EDGES_HZ.slice(1)
    .map((highHz, index): Range => [SPEAKER_BAND_EDGES_HZ[index], highHz])
    .filter(
      ([, highHz]) =>
        highHz <= SPECTRUM.maxBandToSampleRateRatio * sampleRateHz,
    );
}

/** Measures the band just before and after the sweep, as room noise changes. */
function measureNoiseDensity(
  alignedFrames: readonly SweepFrame[],
  rangeHz: Range,
): number {
  const [entrySeconds, exitSeconds] = getSweepTimeRange(rangeHz);
  const densities = [
    shiftRange(BAND_NOISE.beforeRangeSeconds, entrySeconds),
    shiftRange(BAND_NOISE.afterRangeSeconds, exitSeconds),
  ]
    .flatMap(rangeSeconds => selectFrames(alignedFrames, rangeSeconds))
    .map(({spectrum}) => getRangeDensity(spectrum, rangeHz));
  return Math.max(
    calculateQuantile(densities, BAND_NOISE.quantile),
    BAND_NOISE.minDensity,
  );
}

export function measureBand(
  alignedFrames: readonly SweepFrame[],
  rangeHz: Range,
): BandMeasurement {
  const noiseDensity = measureNoiseDensity(alignedFrames, rangeHz);
  const tonePowers = selectFrames(
    alignedFrames,
    getSweepTimeRange(rangeHz),
  ).map(({spectrum, timeSeconds}) =>
    getTonePower(spectrum, getSweepFrequency(timeSeconds), noiseDensity),
  );
  const tonePower = Math.max(calculateMedian(tonePowers), 0);
  const noisePower = noiseDensity * (rangeHz[1] - rangeHz[0]);
  const levelDb = convertPowerToDb(1 + tonePower / noisePower);
  return {rangeHz, tonePower, noisePower, levelDb};
}
