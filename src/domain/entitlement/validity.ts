import {DAY_MS, ENTITLEMENT_VALIDITY_DAYS} from '../../config/subscription';
import type {Entitlement} from './types';

export function createFreeEntitlement(nowMs: number): Entitlement {
  return {
    isPremium: false,
    plan: 'none',
    expiresAt: null,
    inTrial: false,
    lastCheckedAt: new Date(nowMs).toISOString(),
  };
}

/** The earlier of `expiresAt` and the end of the cache validity period. */
export function getEntitlementEndMs({
  expiresAt,
  lastCheckedAt,
}: Entitlement): number {
  return Math.min(
    Date.parse(lastCheckedAt) + ENTITLEMENT_VALIDITY_DAYS * DAY_MS,
    expiresAt === null ? Infinity : Date.parse(expiresAt),
  );
}

/**
 * A `lastCheckedAt` after `nowMs` is stale: otherwise setting the clock back
 * would extend the validity period.
 */
export function isEntitlementActive(
  entitlement: Entitlement | null,
  nowMs: number,
): boolean {
  return (
    entitlement !== null &&
    entitlement.isPremium &&
    Date.parse(entitlement.lastCheckedAt) <= nowMs &&
    nowMs < getEntitlementEndMs(entitlement)
  );
}
