import {
  SPEAKER_MAX_FREQUENCY_HZ,
  SPEAKER_MIN_FREQUENCY_HZ,
  SPEAKER_PASS_DB,
} from '../../config/audio';
import {
  BUZZ_RISE,
  CLIPPING,
  DISTORTION,
  MUFFLING,
} from '../../config/audioAnalysis';
import type {BandMeasurement} from './bandLevels';
import {hasBuzzRise} from './buzzRise';
import {convertPowerToDb, SILENCE_POWER} from './decibels';
import {detectRattle} from './rattle';
import {getRangeDensity, getTonePower} from './spectrum';
import {calculateMean, calculateMedian} from '../math/statistics';
import {getSweepFrequency, getSweepTimeRange, isInRange} from './sweep';
import {selectFrames} from './sweepFrames';
import type {SweepFrame} from './sweepFrames';
import type {Range, SpeakerFinding, SpeakerGrade} from './types';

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
  return DISTORTION.fundamentalRangesHz.some(rangeHz => {
    const powerRatios = selectFrames(frames, getSweepTimeRange(rangeHz)).map(
      measureHarmonicRatio,
    );
    return calculateMedian(powerRatios) > DISTORTION.maxRatio ** 2;
  });
}

function isBuzzing(frames: Frames, bands: Bands): boolean {
  // Any change in the room's noise is within `RATTLE.maxDepthDb` of a weak tone.
  const isWeak =
    calculateMean(bands.map(band => band.levelDb)) < SPEAKER_PASS_DB;
  return (
    !isWeak &&
    hasBuzzRise(frames, getMeanToneLevel(bands, BUZZ_RISE.toneRangeHz))
  );
}

export function detectFindings(
  alignedFrames: Frames,
  bands: Bands,
): Pick<SpeakerGrade, 'findings' | 'isRattleMasked'> {
  // A clipping microphone creates harmonics that the speaker did not produce.
  if (isClipped(alignedFrames)) {
    return {findings: ['clipped']};
  }
  const rattleStatus = isBuzzing(alignedFrames, bands)
    ? 'present'
    : detectRattle(alignedFrames);
  const checks: [SpeakerFinding, boolean][] = [
    ['muffled', isMuffled(bands)],
    ['distorted', isDistorted(alignedFrames)],
    ['rattle', rattleStatus === 'present'],
  ];
  return {
    findings: checks
      .filter(([, isFound]) => isFound)
      .map(([finding]) => finding),
    isRattleMasked: rattleStatus === 'masked',
  };
}
