import {MICROPHONE_FLOOR_SECONDS} from '../../config/audio';
import {MICROPHONE_ANALYSIS} from '../../config/audioAnalysis';
import {calculateMedian, calculateQuantile} from '../math/statistics';
import type {MicrophoneReading} from './types';

export function countBlocks(durationSeconds: number): number {
  return Math.round(durationSeconds / MICROPHONE_ANALYSIS.blockSeconds);
}

const FLOOR_BLOCK_COUNT = countBlocks(MICROPHONE_FLOOR_SECONDS);
const FLOOR_STEP_BLOCK_COUNT = countBlocks(
  MICROPHONE_ANALYSIS.floorStepSeconds,
);
const BAR_BLOCK_COUNT = countBlocks(MICROPHONE_ANALYSIS.waveformBarSeconds);

/** A sine wave of amplitude A has a range of 2A and a power of A²/2. */
const SINE_RANGE_SQUARED_PER_POWER = 8;

/** Returns the variance about the least-squares line, which excludes a drifting DC offset. */
function calculateDetrendedVariance(block: Float32Array): number {
  const sampleCount = block.length;
  const centerIndex = (sampleCount - 1) / 2;
  let sum = 0;
  let sumOfSquares = 0;
  let indexProductSum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = block[index];
    sum += sample;
    sumOfSquares += sample * sample;
    indexProductSum += sample * index;
  }
  const variance = sumOfSquares / sampleCount - (sum / sampleCount) ** 2;
  const indexVariance = (sampleCount ** 2 - 1) / 12;
  const covariance = (indexProductSum - centerIndex * sum) / sampleCount;
  const trendVariance = covariance ** 2 / indexVariance;
  return variance - trendVariance;
}

/** Returns the smallest of the largest rise in `block`, its largest fall and `limit`. */
function calculateBidirectionalRange(
  block: Float32Array,
  limit: number,
): number {
  let minSample = block[0];
  let maxSample = block[0];
  let maxRise = 0;
  let maxFall = 0;
  for (let index = 1; index < block.length; index++) {
    const sample = block[index];
    if (sample < minSample) {
      minSample = sample;
    } else if (sample - minSample > maxRise) {
      maxRise = sample - minSample;
    }
    if (sample > maxSample) {
      maxSample = sample;
    } else if (maxSample - sample > maxFall) {
      maxFall = maxSample - sample;
    }
    if (maxRise >= limit && maxFall >= limit) {
      return limit;
    }
  }
  return Math.min(maxRise, maxFall, limit);
}

/**
 * Sound oscillates, whereas an electrical pop decays monotonically. The power
 * is therefore capped at that of a sine wave with the same bidirectional range.
 */
export function calculateBlockPower(block: Float32Array): number {
  const variance = Math.max(calculateDetrendedVariance(block), 0);
  const sineRange = Math.sqrt(SINE_RANGE_SQUARED_PER_POWER * variance);
  return (
    calculateBidirectionalRange(block, sineRange) ** 2 /
    SINE_RANGE_SQUARED_PER_POWER
  );
}

/** Returns the level that consecutive blocks sustain, which excludes clicks. */
export function calculateSustainedLevel(levelsDbfs: readonly number[]): number {
  return Math.min(
    calculateMedian(levelsDbfs),
    Math.min(...levelsDbfs) + MICROPHONE_ANALYSIS.maxMedianOverMinDb,
  );
}

/** Returns the spread in decibels between the quiet and the loud parts of a recording. */
export function calculateDynamicRange(levelsDbfs: readonly number[]): number {
  const [lowDbfs, highDbfs] = MICROPHONE_ANALYSIS.speechRangeQuantiles.map(
    quantile => calculateQuantile(levelsDbfs, quantile),
  );
  return highDbfs - lowDbfs;
}

/** Returns a window of `length` values at every `step`. */
function getWindows(
  values: readonly number[],
  length: number,
  step: number,
): number[][] {
  const windowCount = Math.floor((values.length - length) / step) + 1;
  return Array.from({length: Math.max(windowCount, 0)}, (_, index) =>
    values.slice(index * step, index * step + length),
  );
}

function findNoiseFloor(levelsDbfs: readonly number[]): {
  noiseFloorDbfs: number;
  peakStartIndex: number;
} {
  const {minFloorDbfs, earlySpeechMarginDb, earlySpeechPeakStartSeconds} =
    MICROPHONE_ANALYSIS;
  const windowLength = Math.min(FLOOR_BLOCK_COUNT, levelsDbfs.length);
  const floorsDbfs = getWindows(
    levelsDbfs,
    windowLength,
    FLOOR_STEP_BLOCK_COUNT,
  ).map(window => Math.max(calculateMedian(window), minFloorDbfs));
  const quietestDbfs = Math.min(...floorsDbfs);
  const isSpeechEarly = floorsDbfs[0] - quietestDbfs > earlySpeechMarginDb;
  return isSpeechEarly
    ? {
        noiseFloorDbfs: quietestDbfs,
        peakStartIndex: countBlocks(earlySpeechPeakStartSeconds),
      }
    : {noiseFloorDbfs: floorsDbfs[0], peakStartIndex: FLOOR_BLOCK_COUNT};
}

/** `levelsDbfs` has the smoothed level of each block that contains a signal. */
export function measureMicrophone(
  levelsDbfs: readonly number[],
): MicrophoneReading {
  if (levelsDbfs.length === 0) {
    const noiseFloorDbfs = MICROPHONE_ANALYSIS.minFloorDbfs;
    return {levelDb: 0, noiseFloorDbfs, waveformDb: []};
  }
  const {noiseFloorDbfs, peakStartIndex} = findNoiseFloor(levelsDbfs);
  const getPeakDb = (levels: readonly number[]): number =>
    Math.max(noiseFloorDbfs, ...levels) - noiseFloorDbfs;
  return {
    levelDb: getPeakDb(levelsDbfs.slice(peakStartIndex)),
    noiseFloorDbfs,
    waveformDb: getWindows(levelsDbfs, BAR_BLOCK_COUNT, BAR_BLOCK_COUNT).map(
      getPeakDb,
    ),
  };
}
