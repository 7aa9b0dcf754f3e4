import type {CheckResult} from './types';

export const RESULT_LABELS: Record<CheckResult, string> = {
  pass: 'Pass',
  warn: 'Warn',
  fail: 'Fail',
  skipped: 'Not verified',
  pending: 'Not verified',
  unsupported: 'Unsupported',
};

const RESULTS_WORST_FIRST: readonly CheckResult[] = [
  'fail',
  'warn',
  'skipped',
  'pending',
  'pass',
  'unsupported',
];

/** Combines component results into a step result; `pending` for an empty list. */
export function getWorstResult(results: readonly CheckResult[]): CheckResult {
  return (
    RESULTS_WORST_FIRST.find(result => results.includes(result)) ?? 'pending'
  );
}
