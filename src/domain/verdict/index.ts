export {calculateVerdict} from './calculateVerdict';
export {collectFindings} from './collectFindings';
export {findMissingEvidence, LOCK_KINDS} from './evidence';
export type {MissingEvidence} from './evidence';
export {getVerdictKey, VERDICT_LABELS} from './labels';
export type {VerdictKey} from './labels';
export {isUnverified, readCapacityPercent} from './lookups';
export type {Finding, Severity, VerdictInput, VerdictOutcome} from './types';
