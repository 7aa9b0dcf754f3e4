import type {Verdict} from '../inspection/types';

/** A verdict, with `incomplete` in place of null. */
export type VerdictKey = Verdict | 'incomplete';

export const VERDICT_LABELS: Record<VerdictKey, string> = {
  green: 'Buy',
  yellow: 'Negotiate',
  red: 'Walk Away',
  incomplete: 'Incomplete',
};

export function getVerdictKey(verdict: Verdict | null): VerdictKey {
  return verdict ?? 'incomplete';
}
