import {MAX_SKIPPED_TEST_COUNT} from '../../config/verdictRules';
import {HARDWARE_TESTS} from '../inspection/checks';
import type {CheckKey, IdentityKind, TestKey} from '../inspection/types';
import {findCheckResult, isUnverified} from './lookups';
import type {VerdictInput} from './types';

export const LOCK_KINDS: readonly IdentityKind[] = [
  'activationLock',
  'findMy',
  'carrierLock',
];

const REQUIRED_TEST_KEYS: readonly TestKey[] = ['deadPixels', 'multitouch'];

export interface MissingEvidence {
  /** Checks that each rule out a green verdict, in flow order. */
  requiredKeys: CheckKey[];
  /** The remaining skipped tests, of which `additionalTestCount` must be run. */
  optionalKeys: TestKey[];
  additionalTestCount: number;
}

/** Returns what must still be checked before the verdict can be green. */
export function findMissingEvidence(input: VerdictInput): MissingEvidence {
  const skippedKeys = HARDWARE_TESTS.map(({key}) => key).filter(key =>
    isUnverified(findCheckResult(input, key)),
  );
  const otherKeys = skippedKeys.filter(
    key => !REQUIRED_TEST_KEYS.includes(key),
  );
  const additionalTestCount = Math.max(
    0,
    otherKeys.length - MAX_SKIPPED_TEST_COUNT,
  );
  return {
    requiredKeys: [
      ...LOCK_KINDS.filter(kind => isLockEvidenceMissing(input, kind)),
      ...skippedKeys.filter(key => REQUIRED_TEST_KEYS.includes(key)),
    ],
    optionalKeys: additionalTestCount > 0 ? otherKeys : [],
    additionalTestCount,
  };
}

function isLockEvidenceMissing(
  input: VerdictInput,
  kind: IdentityKind,
): boolean {
  if (input.mode !== 'buying') {
    return false;
  }
  const result = findCheckResult(input, kind);
  return kind === 'carrierLock' ? isUnverified(result) : result !== 'pass';
}
