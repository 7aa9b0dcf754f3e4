import type {PLAN_IDS} from '../../config/subscription';

export type PlanId = (typeof PLAN_IDS)[number];

/** The store's answer at `lastCheckedAt`. Timestamps are ISO 8601 in UTC. */
export interface Entitlement {
  /** True at `lastCheckedAt`. `isEntitlementActive` decides for a later time. */
  isPremium: boolean;
  plan: PlanId | 'none';
  /** Null when the store reports no date, as is always so on Google Play. */
  expiresAt: string | null;
  inTrial: boolean;
  lastCheckedAt: string;
}
