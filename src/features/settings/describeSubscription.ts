import type {Entitlement} from '../../domain/entitlement';
import {formatDate} from '../../domain/format/formatDate';

interface SubscriptionStatus {
  isPremium: boolean;
  entitlement: Entitlement | null;
  isFreeSaveUsed: boolean;
}

function describeTerm(
  {expiresAt, inTrial, lastCheckedAt}: Entitlement,
  locale: string,
): string {
  if (expiresAt === null) {
    return `Active, confirmed ${formatDate(lastCheckedAt, locale)}`;
  }
  return `${inTrial ? 'Free trial' : 'Paid'} until ${formatDate(expiresAt, locale)}`;
}

export function describeSubscription(
  {isPremium, entitlement, isFreeSaveUsed}: SubscriptionStatus,
  locale: string,
): {title: string; caption: string} {
  if (!entitlement?.isPremium) {
    return {
      title: 'Upgrade to Premium',
      caption: `Free plan · ${isFreeSaveUsed ? 'free save used' : '1 free save left'}`,
    };
  }
  if (!isPremium) {
    return {
      title: 'Premium is paused',
      caption: 'Go online so the store can confirm it',
    };
  }
  return {
    title: `Premium · ${entitlement.plan}`,
    caption: describeTerm(entitlement, locale),
  };
}
