import type {IdentityCheck} from '../inspection/types';

/** Where the values of an answer came from, and the stored image if there is one. */
export type Provenance = Required<
  Pick<IdentityCheck, 'source' | 'sourceImagePath'>
>;
