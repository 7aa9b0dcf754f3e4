import type {
  CheckKey,
  CheckResult,
  ComponentResult,
  IdentityCheck,
  IdentityKind,
} from '../inspection/types';
import type {VerdictInput} from './types';

export function findIdentityCheck<Kind extends IdentityKind>(
  input: Pick<VerdictInput, 'identityChecks'>,
  kind: Kind,
): (IdentityCheck & {kind: Kind}) | undefined {
  return input.identityChecks.find(
    (check): check is IdentityCheck & {kind: Kind} => check.kind === kind,
  );
}

/** Returns `pending` when `input` has no row for `key`. */
export function findCheckResult(
  input: Pick<VerdictInput, 'identityChecks' | 'testResults'>,
  key: CheckKey,
): CheckResult {
  const row =
    input.identityChecks.find(check => check.kind === key) ??
    input.testResults.find(testResult => testResult.key === key);
  return row?.result ?? 'pending';
}

/** Returns an empty list for a check that has no components. */
export function findComponents(
  input: Pick<VerdictInput, 'testResults'>,
  key: CheckKey,
): ComponentResult[] {
  return input.testResults.find(row => row.key === key)?.components ?? [];
}

export function isUnverified(result: CheckResult): boolean {
  return result === 'skipped' || result === 'pending';
}

export function isWarnOrFail(result: CheckResult): result is 'warn' | 'fail' {
  return result === 'warn' || result === 'fail';
}

/** Reads a stored battery `value` such as `76%`; null when it has no number. */
export function readCapacityPercent(value: string): number | null {
  const capacityPercent = parseFloat(value);
  return Number.isNaN(capacityPercent) ? null : capacityPercent;
}
