import type {Entitlement} from '../../src/domain/entitlement';

/** Builds an annual subscription that the store confirmed just now. */
export function buildEntitlement(
  overrides: Partial<Entitlement> = {},
): Entitlement {
  return {
    isPremium: true,
    plan: 'annual',
    expiresAt: null,
    inTrial: false,
    lastCheckedAt: new Date().toISOString(),
    ...overrides,
  };
}
