import {SWEEP_SEARCH} from '../../config/audioAnalysis';
import {getBinPower} from './spectrum';
import type {Spectrum} from './spectrum';
import {calculateMedian} from '../math/statistics';
import {getSweepFrequency, getSweepTime} from './sweep';
import type {SweepFrame} from './sweepFrames';
import type {Range} from './types';

export interface SweepLocation {
  isPresent: boolean;
  latencySeconds: number;
}

interface SweepLocator {
  addFrame(frame: SweepFrame): void;
  getLocation(): SweepLocation;
}

/** Weighting by frequency cancels the slope of pink room noise. */
function findStrongestBin(spectrum: Spectrum, rangeHz: Range): number {
  const lastBin = Math.floor(rangeHz[1] / spectrum.binWidthHz);
  let strongestBin = Math.ceil(rangeHz[0] / spectrum.binWidthHz);
  let highestScore = 0;
  for (let bin = strongestBin; bin <= lastBin; bin++) {
    const score = getBinPower(spectrum, bin) * bin;
    if (score > highestScore) {
      strongestBin = bin;
      highestScore = score;
    }
  }
  return strongestBin;
}

/** Returns the three-bin centroid in hertz, or null without a local maximum. */
function findPeakFrequency(spectrum: Spectrum, rangeHz: Range): number | null {
  const bin = findStrongestBin(spectrum, rangeHz);
  const lower = getBinPower(spectrum, bin - 1);
  const peak = getBinPower(spectrum, bin);
  const upper = getBinPower(spectrum, bin + 1);
  return peak > lower && peak >= upper
    ? (bin + (upper - lower) / (lower + peak + upper)) * spectrum.binWidthHz
    : null;
}

function findDensestCluster(values: number[], width: number): number[] {
  const sortedValues = [...values].sort((first, second) => first - second);
  let cluster: number[] = [];
  let startIndex = 0;
  sortedValues.forEach((value, endIndex) => {
    while (value - sortedValues[startIndex] > width) {
      startIndex++;
    }
    if (endIndex - startIndex >= cluster.length) {
      cluster = sortedValues.slice(startIndex, endIndex + 1);
    }
  });
  return cluster;
}

/**
 * Finds the delay between playback and recording. The strongest frequency of
 * each frame implies a latency: a real sweep implies the same one in most
 * frames, and noise implies scattered ones.
 */
export function createSweepLocator(maxFrequencyHz: number): SweepLocator {
  const [minLatency, maxLatency] = SWEEP_SEARCH.latencyRangeSeconds;
  const latenciesSeconds: number[] = [];
  let searchedFrameCount = 0;

  return {
    addFrame({timeSeconds, spectrum}) {
      const lowHz = getSweepFrequency(timeSeconds - maxLatency);
      const highHz = getSweepFrequency(timeSeconds - minLatency);
      if (lowHz < SWEEP_SEARCH.minFrequencyHz || highHz > maxFrequencyHz) {
        return;
      }
      searchedFrameCount++;
      const peakHz = findPeakFrequency(spectrum, [lowHz, highHz]);
      if (peakHz !== null) {
        latenciesSeconds.push(timeSeconds - getSweepTime(peakHz));
      }
    },
    getLocation() {
      const cluster = findDensestCluster(
        latenciesSeconds,
        SWEEP_SEARCH.clusterWidthSeconds,
      );
      const presenceRatio = cluster.length / Math.max(searchedFrameCount, 1);
      const isPresent = presenceRatio >= SWEEP_SEARCH.minPresenceRatio;
      return {
        isPresent,
        latencySeconds: isPresent
          ? calculateMedian(cluster)
          : SWEEP_SEARCH.defaultLatencySeconds,
      };
    },
  };
}
