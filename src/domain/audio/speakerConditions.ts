import {
  MAX_NOISE_FLOOR_DBFS,
  SPEAKER_MAX_FREQUENCY_HZ,
  SPEAKER_MIN_FREQUENCY_HZ,
} from '../../config/audio';
import {BAND_NOISE, SPEAKER_NOISE, SPECTRUM} from '../../config/audioAnalysis';
import type {BandMeasurement} from './bandLevels';
import {convertPowerToDb, SILENCE_POWER} from './decibels';
import {getFrameLength, getRangePower} from './spectrum';
import {
  calculateMean,
  calculateMedian,
  calculateQuantile,
} from '../math/statistics';
import {getSweepTimeRange} from './sweep';
import {selectFrames} from './sweepFrames';
import type {SweepFrame} from './sweepFrames';

type Frames = readonly SweepFrame[];

export function hasSignal({broadbandPower}: SweepFrame): boolean {
  return broadbandPower > SILENCE_POWER;
}

/** False when the recording ended early or has silent or invalid stretches. */
export function isRecordingComplete(
  frames: Frames,
  sampleRateHz: number,
): boolean {
  const frameSeconds = getFrameLength(sampleRateHz) / sampleRateHz;
  const [startSeconds, endSeconds] = getSweepTimeRange([
    SPEAKER_MIN_FREQUENCY_HZ,
    SPEAKER_MAX_FREQUENCY_HZ,
  ]);
  const usableSeconds =
    selectFrames(frames, [startSeconds, endSeconds]).filter(hasSignal).length *
    frameSeconds;
  const lastFrameSeconds = frames.at(-1)?.timeSeconds ?? 0;
  return (
    lastFrameSeconds >= SPECTRUM.sweepRangeSeconds[1] - 2 * frameSeconds &&
    usableSeconds >= SPECTRUM.minUsableFrameRatio * (endSeconds - startSeconds)
  );
}

function isRoomLoud(frames: Frames): boolean {
  const powers = selectFrames(frames, [
    -Infinity,
    SPEAKER_NOISE.quietUntilSeconds,
  ])
    .filter(hasSignal)
    .map(frame => frame.broadbandPower);
  return convertPowerToDb(calculateMedian(powers)) > MAX_NOISE_FLOOR_DBFS;
}

function hasNoiseRisen(
  frames: Frames,
  bands: readonly BandMeasurement[],
): boolean {
  const preRollFrames = selectFrames(frames, [-Infinity, 0]).filter(hasSignal);
  const risesDb = bands.map(({rangeHz, noisePower}) => {
    const preRollPower = calculateQuantile(
      preRollFrames.map(({spectrum}) => getRangePower(spectrum, rangeHz)),
      BAND_NOISE.quantile,
    );
    const minPower = BAND_NOISE.minDensity * (rangeHz[1] - rangeHz[0]);
    return convertPowerToDb(noisePower / Math.max(preRollPower, minPower));
  });
  return (
    preRollFrames.length > 0 &&
    calculateMean(risesDb) > SPEAKER_NOISE.maxRiseOverPreRollDb
  );
}

/** True when the room, not the speaker, can explain a low level. */
export function isRoomTooNoisy(
  frames: Frames,
  bands: readonly BandMeasurement[],
): boolean {
  return isRoomLoud(frames) || hasNoiseRisen(frames, bands);
}
