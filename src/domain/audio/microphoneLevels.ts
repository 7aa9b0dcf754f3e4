import {MICROPHONE_FLOOR_SECONDS} from '../../config/audio';
import {MICROPHONE_ANALYSIS} from '../../config/audioAnalysis';
import {calculateMedian} from '../math/statistics';
import type {MicrophoneReading} from './types';

export function countBlocks(durationSeconds: number): number {
  return Math.round(durationSeconds / MICROPHONE_ANALYSIS.blockSeconds);
}

const FLOOR_BLOCK_COUNT = countBlocks(MICROPHONE_FLOOR_SECONDS);
const BAR_BLOCK_COUNT = countBlocks(MICROPHONE_ANALYSIS.waveformBarSeconds);

/** Returns the variance about the least-squares line, which excludes a drifting DC offset. */
export function calculateBlockPower(block: Float32Array): number {
  const sampleCount = block.length;
  const centerIndex = (sampleCount - 1) / 2;
  let sum = 0;
  let sumOfSquares = 0;
  let indexProductSum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = block[index];
    sum += sample;
    sumOfSquares += sample * sample;
    indexProductSum += sample * (index - centerIndex);
  }
  const variance = sumOfSquares / sampleCount - (sum / sampleCount) ** 2;
  const indexVariance = (sampleCount ** 2 - 1) / 12;
  const trendVariance = (indexProductSum / sampleCount) ** 2 / indexVariance;
  return variance - trendVariance;
}

/** Returns the level that consecutive blocks sustain, which excludes clicks. */
export function calculateSustainedLevel(levelsDbfs: readonly number[]): number {
  return Math.min(
    calculateMedian(levelsDbfs),
    Math.min(...levelsDbfs) + MICROPHONE_ANALYSIS.maxMedianOverMinDb,
  );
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
  const floorsDbfs = getWindows(levelsDbfs, windowLength, BAR_BLOCK_COUNT).map(
    window => Math.max(calculateMedian(window), minFloorDbfs),
  );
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
    levels.reduce((peak, level) => Math.max(peak, level - noiseFloorDbfs), 0);
  return {
    levelDb: getPeakDb(levelsDbfs.slice(peakStartIndex)),
    noiseFloorDbfs,
    waveformDb: getWindows(levelsDbfs, BAR_BLOCK_COUNT, BAR_BLOCK_COUNT).map(
      getPeakDb,
    ),
  };
}
