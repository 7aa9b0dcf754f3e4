import type {CheckResult, InspectionMode, Verdict} from '../inspection/types';

/** A verdict, with `incomplete` in place of null. */
export type VerdictKey = Verdict | 'incomplete';

export const VERDICT_LABELS: Record<VerdictKey, string> = {
  green: 'Buy',
  yellow: 'Negotiate',
  red: 'Walk Away',
  incomplete: 'Incomplete',
};

export const VERDICT_CAPTIONS: Record<InspectionMode, string> = {
  buying: 'Verdict',
  own: 'What a buyer would be told',
};

/** The check result whose colour and mark represent each verdict. */
export const VERDICT_RESULTS: Record<VerdictKey, CheckResult> = {
  green: 'pass',
  yellow: 'warn',
  red: 'fail',
  incomplete: 'skipped',
};

export function getVerdictKey(verdict: Verdict | null): VerdictKey {
  return verdict ?? 'incomplete';
}
