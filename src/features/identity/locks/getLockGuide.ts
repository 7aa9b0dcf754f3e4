import type {LockKind} from '../../../domain/identity';
import type {Inspection} from '../../../domain/inspection/types';
import {buildActivationLockGuide} from './activationLockGuide';
import {buildCarrierLockGuide} from './carrierLockGuide';
import {buildFindMyGuide} from './findMyGuide';
import type {LockGuide, LockGuideBuilder} from './lockGuide';

const GUIDE_BUILDERS: Record<LockKind, LockGuideBuilder> = {
  activationLock: buildActivationLockGuide,
  findMy: buildFindMyGuide,
  carrierLock: buildCarrierLockGuide,
};

export function getLockGuide(
  kind: LockKind,
  {phoneFamily, mode}: Pick<Inspection, 'phoneFamily' | 'mode'>,
): LockGuide {
  return GUIDE_BUILDERS[kind](phoneFamily, mode);
}
