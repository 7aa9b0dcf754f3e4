import type {PlanId} from '../../domain/entitlement';
import type {StoreProduct} from '../../services/device/billing';

export const PLAN_TEXT: Record<
  PlanId,
  {title: string; caption: string; period: string}
> = {
  annual: {title: 'Annual', caption: 'Billed once a year', period: 'a year'},
  weekly: {title: 'Weekly', caption: 'Billed every week', period: 'a week'},
};

export function getPurchaseLabel({trialDayCount}: StoreProduct): string {
  return trialDayCount > 0
    ? `Start ${trialDayCount}-day free trial`
    : 'Subscribe';
}

export function describeRenewal({
  planId,
  displayPrice,
  trialDayCount,
}: StoreProduct): string {
  const trial =
    trialDayCount > 0 ? `Free for ${trialDayCount} days, then ` : '';
  return `${trial}${displayPrice} ${PLAN_TEXT[planId].period}. Renews until you cancel in your store account.`;
}
