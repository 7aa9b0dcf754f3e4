import type {
  CheckKey,
  ChecklistAnswer,
  ChecklistKey,
  ComponentKey,
  IdentityCheck,
  InspectionMode,
  Part,
  TestResult,
  Verdict,
} from '../inspection/types';

/** A check that has no row is treated as `pending`. */
export interface VerdictInput {
  mode: InspectionMode;
  identityChecks: readonly IdentityCheck[];
  testResults: readonly TestResult[];
  checklistAnswers?: readonly ChecklistAnswer[];
}

export interface VerdictOutcome {
  /** Null when the inspection is Incomplete. */
  verdict: Verdict | null;
  suggestedDiscountPct: number;
}

/**
 * One `critical` finding gives red. One `major` finding or two `minor`
 * findings give yellow. An `informational` finding has no effect.
 */
export type Severity = 'critical' | 'major' | 'minor' | 'informational';

export type FindingSubject =
  | {type: 'check'; key: CheckKey; componentKey?: ComponentKey}
  | {type: 'wornBattery'; key: 'battery'}
  | {type: 'unknownPart'; key: 'parts' | 'battery'; part: Part | null}
  | {type: 'checklistItem'; key: ChecklistKey};

export type Finding = FindingSubject & {
  severity: Severity;
  result: 'warn' | 'fail';
};
