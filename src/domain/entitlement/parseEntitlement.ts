import {PLAN_IDS} from '../../config/subscription';
import type {Entitlement} from './types';

function isTimestamp(value: unknown): boolean {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

/** Parses a cached entitlement. Throws when `json` is not a complete record. */
export function parseEntitlement(json: string): Entitlement {
  const {isPremium, plan, expiresAt, inTrial, lastCheckedAt} = JSON.parse(json);
  const isValid =
    typeof isPremium === 'boolean' &&
    typeof inTrial === 'boolean' &&
    (isPremium ? PLAN_IDS.includes(plan) : plan === 'none') &&
    (expiresAt === null || isTimestamp(expiresAt)) &&
    isTimestamp(lastCheckedAt);
  if (!isValid) {
    throw new Error(`Invalid entitlement record: ${json}`);
  }
  return {isPremium, plan, expiresAt, inTrial, lastCheckedAt};
}
