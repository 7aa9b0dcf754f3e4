import {Linking, Platform} from 'react-native';
import {
  PLAN_IDS,
  STORE_PRODUCT_IDS,
  SUBSCRIPTION_MANAGEMENT_URLS,
} from '../config/subscription';
import {createFreeEntitlement, type Entitlement} from '../domain/entitlement';
import type {
  BillingService,
  StoreFailure,
  StoreProduct,
} from '../services/device/billing';
import NativeStoreBilling, {
  type NativeProduct,
  type NativeSubscription,
} from './specs/NativeStoreBilling';

/** A trial in months has no exact day count, so it is not advertised. */
function parseTrialDayCount(trialPeriod = ''): number {
  const [, weekCount = 0, dayCount = 0] =
    /^P(?:(\d+)W)?(?:(\d+)D)?$/.exec(trialPeriod) ?? [];
  return Number(weekCount) * 7 + Number(dayCount);
}

/** Attaches each record's plan, in `PLAN_IDS` order. Drops unknown products. */
function matchPlans<NativeRecord extends {productId: string}>(
  records: NativeRecord[],
) {
  return PLAN_IDS.flatMap(planId =>
    records
      .filter(record => record.productId === STORE_PRODUCT_IDS[planId])
      .map(record => ({...record, planId})),
  );
}

function convertProducts(records: NativeProduct[]): StoreProduct[] {
  return matchPlans(records).map(({planId, displayPrice, trialPeriod}) => ({
    planId,
    displayPrice,
    trialDayCount: parseTrialDayCount(trialPeriod),
  }));
}

function convertToEntitlement(records: NativeSubscription[]): Entitlement {
  const nowMs = Date.now();
  const [subscription] = matchPlans(records);
  if (!subscription) {
    return createFreeEntitlement(nowMs);
  }
  const {planId, expiresAtMs = 0, inTrial = false} = subscription;
  return {
    isPremium: true,
    plan: planId,
    // In the billing grace period a current subscription has a past date.
    expiresAt: expiresAtMs > nowMs ? new Date(expiresAtMs).toISOString() : null,
    inTrial,
    lastCheckedAt: new Date(nowMs).toISOString(),
  };
}

function getErrorCode(error: unknown): unknown {
  return (error as {code?: unknown}).code;
}

/** Rethrows an `error` that is not a store failure. */
function convertToFailure(error: unknown): StoreFailure {
  const code = getErrorCode(error);
  if (code === 'offline' || code === 'unavailable') {
    return {status: code};
  }
  throw error;
}

export function createBillingAdapter(): BillingService {
  return {
    async getProducts() {
      try {
        const products = convertProducts(
          await NativeStoreBilling.getProducts(
            Object.values(STORE_PRODUCT_IDS),
          ),
        );
        return products.length > 0
          ? {status: 'loaded', products}
          : {status: 'unavailable'};
      } catch (error) {
        return convertToFailure(error);
      }
    },
    async purchase(planId) {
      try {
        const record = await NativeStoreBilling.purchase(
          STORE_PRODUCT_IDS[planId],
        );
        return {
          status: 'purchased',
          entitlement: convertToEntitlement([record]),
        };
      } catch (error) {
        const code = getErrorCode(error);
        return code === 'cancelled' || code === 'pending'
          ? {status: code}
          : convertToFailure(error);
      }
    },
    async restore() {
      try {
        const records = await NativeStoreBilling.restoreSubscriptions();
        return {status: 'answered', entitlement: convertToEntitlement(records)};
      } catch (error) {
        return getErrorCode(error) === 'cancelled'
          ? {status: 'cancelled'}
          : convertToFailure(error);
      }
    },
    async getEntitlement() {
      try {
        const records = await NativeStoreBilling.getSubscriptions();
        return {status: 'answered', entitlement: convertToEntitlement(records)};
      } catch (error) {
        return convertToFailure(error);
      }
    },
    subscribeToUpdates(listener) {
      const subscription = NativeStoreBilling.onSubscriptionsChanged(listener);
      return () => subscription.remove();
    },
    async openManagementPage() {
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      await Linking.openURL(SUBSCRIPTION_MANAGEMENT_URLS[platform]);
    },
  };
}
