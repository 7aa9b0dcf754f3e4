import type {IdentityAnswer} from '../inspection/actions';
import type {Part} from '../inspection/types';
import type {Provenance} from './provenance';

export function isFlaggedPart({status}: Pick<Part, 'status'>): boolean {
  return status === 'unknown' || status === 'unverified';
}

/** An empty `parts` list is the user's confirmation of "No repairs listed". */
export function createPartsAnswer(
  parts: Part[],
  provenance: Provenance,
): IdentityAnswer {
  return {
    kind: 'parts',
    result: parts.some(isFlaggedPart) ? 'warn' : 'pass',
    value: parts.length === 0 ? 'No repairs listed' : '',
    details: {parts},
    ...provenance,
  };
}
