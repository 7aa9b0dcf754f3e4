import {
  SPEAKER_MAX_FREQUENCY_HZ,
  SPEAKER_MIN_FREQUENCY_HZ,
  SPEAKER_PASS_DB,
} from '../../config/audio';
import {
  BAND_NOISE,
  CLIPPING,
  DISTORTION,
  MUFFLING,
  RATTLE,
} from '../../config/audioAnalysis';
import type {BandMeasurement} from './bandLevels';
import {convertPowerToDb, SILENCE_POWER} from './decibels';
import {getRangeDensity, getRangePower, getTonePower} from './spectrum';
import {
  calculateMean,
  calculateMedian,
  calculateQuantile,
} from '../math/statistics';
import {
  getSweepFrequency,
  getSweepTime,
  getSweepTimeRange,
  isInRange,
} from './sweep';
import {selectFrames} from './sweepFrames';
import type {SweepFrame} from './sweepFrames';
import type {Range, SpeakerFinding} from './types';

type Frames = readonly SweepFrame[];
type Bands = readonly BandMeasurement[];

/** A weaker tone than this share of its band's noise cannot be measured. */
const MIN_TONE_TO_NOISE_RATIO = 0.1;

/** Returns the mean tone level, in dBFS, of the bands centred in `rangeHz`. */
function getMeanToneLevel(bands: Bands, rangeHz: Range): number {
  return calculateMean(
    bands
      .filter(band => isInRange(calculateMean(band.rangeHz), rangeHz))
      .map(({tonePower, noisePower}) =>
        convertPowerToDb(
          Math.max(tonePower, MIN_TONE_TO_NOISE_RATIO * noisePower),
        ),
      ),
  );
}

function isClipped(frames: Frames): boolean {
  const gradedFrames = selectFrames(
    frames,
    getSweepTimeRange([SPEAKER_MIN_FREQUENCY_HZ, SPEAKER_MAX_FREQUENCY_HZ]),
  );
  const clippedCount = gradedFrames.filter(frame => frame.isClipped).length;
  return clippedCount > CLIPPING.maxFrameRatio * gradedFrames.length;
}

function isMuffled(bands: Bands): boolean {
  const dropDb =
    getMeanToneLevel(bands, MUFFLING.midRangeHz) -
    getMeanToneLevel(bands, MUFFLING.highRangeHz);
  return dropDb > MUFFLING.maxDropDb;
}

/** Returns the power of the harmonics relative to that of the fundamental. */
function measureHarmonicRatio({spectrum, timeSeconds}: SweepFrame): number {
  const fundamentalHz = getSweepFrequency(timeSeconds);
  const harmonicPower = DISTORTION.harmonics.reduce((sum, harmonic) => {
    const noiseDensity = getRangeDensity(spectrum, [
      (harmonic + DISTORTION.noiseGap[0]) * fundamentalHz,
      (harmonic + DISTORTION.noiseGap[1]) * fundamentalHz,
    ]);
    return sum + getTonePower(spectrum, harmonic * fundamentalHz, noiseDensity);
  }, 0);
  const fundamentalPower = getTonePower(spectrum, fundamentalHz, 0);
  return harmonicPower / Math.max(fundamentalPower, SILENCE_POWER);
}

function isDistorted(frames: Frames): boolean {
  const powerRatios = selectFrames(
    frames,
    getSweepTimeRange(DISTORTION.fundamentalRangeHz),
  ).map(measureHarmonicRatio);
  return calculateMedian(powerRatios) > DISTORTION.maxRatio ** 2;
}

function getBuzzPowers(frames: Frames, rangeSeconds: Range): number[] {
  return selectFrames(frames, rangeSeconds).map(({spectrum}) =>
    getRangePower(spectrum, RATTLE.buzzRangeHz),
  );
}

/** A small rise is evidence in steady noise, but not in noise that fluctuates. */
function getRequiredRiseDb(quietPowers: number[]): number {
  const [lowDbfs, highDbfs] = RATTLE.spreadQuantiles.map(quantile =>
    convertPowerToDb(calculateQuantile(quietPowers, quantile)),
  );
  return Math.min(RATTLE.minRiseDb + highDbfs - lowDbfs, RATTLE.maxRiseDb);
}

/** A loose part adds high-frequency noise while a low tone excites it. */
function isRattling(frames: Frames, bands: Bands): boolean {
  const beforePowers = getBuzzPowers(frames, [
    0,
    getSweepTime(SPEAKER_MIN_FREQUENCY_HZ),
  ]);
  const afterPowers = getBuzzPowers(frames, [
    RATTLE.quietAfterSeconds,
    Infinity,
  ]);
  const quietPower = Math.max(
    calculateQuantile(beforePowers, BAND_NOISE.quantile),
    calculateQuantile(afterPowers, RATTLE.afterQuantile),
  );
  const buzzPower = Math.max(
    ...RATTLE.excitationRangesHz.map(rangeHz =>
      calculateQuantile(
        getBuzzPowers(frames, getSweepTimeRange(rangeHz)),
        RATTLE.buzzQuantile,
      ),
    ),
  );
  const riseDb = convertPowerToDb(buzzPower) - convertPowerToDb(quietPower);
  const depthDb =
    getMeanToneLevel(bands, RATTLE.referenceRangeHz) -
    convertPowerToDb(buzzPower - quietPower);
  return (
    riseDb > getRequiredRiseDb(beforePowers) && depthDb < RATTLE.maxDepthDb
  );
}

export function detectFindings(
  alignedFrames: Frames,
  bands: Bands,
): SpeakerFinding[] {
  // A clipping microphone creates harmonics that the speaker did not produce.
  if (isClipped(alignedFrames)) {
    return ['clipped'];
  }
  // Any change in the room's noise is within `RATTLE.maxDepthDb` of a weak tone.
  const isWeak =
    calculateMean(bands.map(band => band.levelDb)) < SPEAKER_PASS_DB;
  const checks: [SpeakerFinding, boolean][] = [
    ['muffled', isMuffled(bands)],
    ['distorted', isDistorted(alignedFrames)],
    ['rattle', !isWeak && isRattling(alignedFrames, bands)],
  ];
  return checks.filter(([, isFound]) => isFound).map(([finding]) => finding);
}
