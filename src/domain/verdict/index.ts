export {calculateVerdict} from './calculateVerdict';
export {collectFindings} from './collectFindings';
export {findMissingEvidence, LOCK_KINDS} from './evidence';
export type {MissingEvidence} from './evidence';
export {
  getVerdictKey,
  VERDICT_CAPTIONS,
  VERDICT_LABELS,
  VERDICT_RESULTS,
} from './labels';
export type {VerdictKey} from './labels';
export {
  findComponents,
  isUnverified,
  isWarnOrFail,
  readCapacityPercent,
} from './lookups';
export type {Finding, Severity, VerdictInput, VerdictOutcome} from './types';
