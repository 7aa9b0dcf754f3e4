import type {IdentityAnswer} from '../inspection/actions';

export type LockKind = 'activationLock' | 'findMy' | 'carrierLock';

/** Yes, Unsure and No: every lock question is worded so that Yes is `pass`. */
export type LockResult = 'pass' | 'warn' | 'fail';

export function createLockAnswer(
  kind: LockKind,
  result: LockResult,
): IdentityAnswer {
  return {kind, result, value: '', sourceImagePath: null, source: 'user'};
}
