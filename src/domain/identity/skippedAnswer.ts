import type {IdentityAnswer} from '../inspection/actions';
import type {IdentityKind} from '../inspection/types';

/** `reason` is a short user-facing description for the report; it may be empty. */
export function createSkippedAnswer(
  kind: IdentityKind,
  reason: string = '',
): IdentityAnswer {
  return {kind, result: 'skipped', value: reason, sourceImagePath: null};
}
