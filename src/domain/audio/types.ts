type GradeResult = 'pass' | 'warn' | 'fail';

export interface MicrophoneReading {
  /** The peak above the noise floor, at least 0. */
  levelDb: number;
  noiseFloorDbfs: number;
  /** The highest level above the noise floor in each 50 ms. */
  waveformDb: number[];
}

export interface MicrophoneGrade extends MicrophoneReading {
  result: GradeResult;
  reason:
    | 'clear'
    | 'tooQuiet'
    | 'noSignal'
    | 'tooNoisy'
    | 'continuousSound'
    | 'incomplete';
}

export type SpeakerFinding = 'clipped' | 'muffled' | 'distorted' | 'rattle';

export interface SpeakerGrade {
  result: GradeResult;
  reason:
    | 'loud'
    | 'weak'
    | 'tooQuiet'
    | 'noSweep'
    | 'tooNoisy'
    | 'noSignal'
    | 'incomplete';
  /** Findings do not change `result`. */
  findings: SpeakerFinding[];
  /** The room's noise is high enough to hide a faint rattle. */
  isRattleMasked?: boolean;
  /** The mean of `bandLevelsDb`. */
  levelDb: number;
  /** The level above the noise floor of each band, lowest band first. */
  bandLevelsDb: number[];
}

/** An inclusive minimum and maximum. */
export type Range = readonly [number, number];
