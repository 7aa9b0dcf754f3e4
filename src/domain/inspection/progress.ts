import {
  CHECKS,
  getCheckIndex,
  HARDWARE_TESTS,
  IDENTITY_CHECKS,
  isIdentityKind,
} from './checks';
import type {CheckDefinition} from './checks';
import type {
  CheckKey,
  CheckResult,
  IdentityCheck,
  IdentityKind,
  InspectionRecord,
  TestKey,
  TestResult,
} from './types';

export type IdentityCheckOfKind<Kind extends IdentityKind> = IdentityCheck & {
  kind: Kind;
};

export function getIdentityCheck<Kind extends IdentityKind>(
  record: InspectionRecord,
  kind: Kind,
): IdentityCheckOfKind<Kind> {
  const check = record.identityChecks.find(
    (candidate): candidate is IdentityCheckOfKind<Kind> =>
      candidate.kind === kind,
  );
  if (!check) {
    throw new Error(
      `Inspection ${record.inspection.id} has no identity check of kind "${kind}"`,
    );
  }
  return check;
}

export function getTestResult(
  record: InspectionRecord,
  key: TestKey,
): TestResult {
  const testResult = record.testResults.find(
    candidate => candidate.key === key,
  );
  if (!testResult) {
    throw new Error(
      `Inspection ${record.inspection.id} has no test result with key "${key}"`,
    );
  }
  return testResult;
}

export function getCheckResult(
  record: InspectionRecord,
  key: CheckKey,
): CheckResult {
  return isIdentityKind(key)
    ? getIdentityCheck(record, key).result
    : getTestResult(record, key).result;
}

/** Returns the identity checks or the hardware tests, whichever contains `key`. */
export function getSectionChecks(key: CheckKey): readonly CheckDefinition[] {
  return isIdentityKind(key) ? IDENTITY_CHECKS : HARDWARE_TESTS;
}

/** Returns the 1-based position of `key` in its section. */
export function getStepNumber(key: CheckKey): number {
  return getSectionChecks(key).findIndex(check => check.key === key) + 1;
}

export function getPreviousCheckKey(key: CheckKey): CheckKey | null {
  return CHECKS[getCheckIndex(key) - 1]?.key ?? null;
}

/** Returns the check at which a draft resumes, or null to resume at the verdict. */
export function getResumeCheckKey(record: InspectionRecord): CheckKey | null {
  return record.inspection.status === 'draft'
    ? findPendingCheckKey(record, CHECKS)
    : null;
}

/**
 * Returns the check to open once `answeredKey` is answered: the next pending one,
 * then any earlier pending one, and null when none remains.
 */
export function getNextPendingCheckKey(
  record: InspectionRecord,
  answeredKey: CheckKey,
): CheckKey | null {
  const index = getCheckIndex(answeredKey);
  const candidates = [...CHECKS.slice(index + 1), ...CHECKS.slice(0, index)];
  return findPendingCheckKey(record, candidates);
}

function findPendingCheckKey(
  record: InspectionRecord,
  checks: readonly CheckDefinition[],
): CheckKey | null {
  return (
    checks.find(check => getCheckResult(record, check.key) === 'pending')
      ?.key ?? null
  );
}
