import {STORE_QUERY_TIMEOUT_MS} from '../../config/subscription';
import type {Entitlement, PlanId} from '../../domain/entitlement';
import {applyTimeout, type Timeout} from '../applyTimeout';
import type {
  BillingService,
  ProductsOutcome,
  PurchaseOutcome,
  StoreFailure,
} from '../device/billing';
import type {Network} from '../device/network';
import type {EntitlementStore} from './entitlementStore';

export type PlansOutcome = ProductsOutcome | Timeout;

export type RestoreOutcome =
  | {status: 'restored' | 'nothingToRestore' | 'cancelled'}
  | StoreFailure
  | Timeout;

/** No method rejects: an unexpected error is logged and reads as `unavailable`. */
export interface SubscriptionService {
  loadPlans(): Promise<PlansOutcome>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** An offline, failed or late answer leaves the entitlement as it is. */
  refreshEntitlement(): Promise<void>;
}

interface Dependencies {
  billing: BillingService;
  network: Pick<Network, 'isConnected'>;
  entitlementStore: EntitlementStore;
  onEntitlementChange: (entitlement: Entitlement) => void;
}

export function createSubscriptionService({
  billing,
  network,
  entitlementStore,
  onEntitlementChange,
}: Dependencies): SubscriptionService {
  // A refresh starts as the payment sheet closes, and can finish after the
  // purchase. Sequence numbers keep the older answer from replacing the newer.
  let lastSequence = 0;
  let committedSequence = 0;

  async function commitEntitlement(
    entitlement: Entitlement,
    sequence = ++lastSequence,
  ): Promise<void> {
    if (sequence > committedSequence) {
      committedSequence = sequence;
      onEntitlementChange(entitlement);
      await entitlementStore.writeEntitlement(entitlement);
    }
  }

  async function callStore<Outcome>(
    call: () => Promise<Outcome>,
  ): Promise<Outcome | StoreFailure> {
    try {
      return (await network.isConnected()) ? await call() : {status: 'offline'};
    } catch (error) {
      console.warn('The store call failed', error);
      return {status: 'unavailable'};
    }
  }

  function loadPlans(): Promise<PlansOutcome> {
    return applyTimeout(
      callStore(() => billing.getProducts()),
      STORE_QUERY_TIMEOUT_MS,
    );
  }

  /**
   * Both stores answer entitlement queries from a local cache while offline,
   * so `call` runs only after a product query has reached the store.
   */
  async function callReachableStore<Outcome>(
    call: () => Promise<Outcome>,
  ): Promise<Outcome | StoreFailure | Timeout> {
    const plans = await loadPlans();
    return plans.status === 'loaded' ? callStore(call) : plans;
  }

  return {
    loadPlans,
    async purchase(planId) {
      const outcome = await callStore(() => billing.purchase(planId));
      if (outcome.status === 'purchased') {
        await commitEntitlement(outcome.entitlement);
      }
      return outcome;
    },
    async restore() {
      const outcome = await callReachableStore(() => billing.restore());
      if (outcome.status !== 'answered') {
        return outcome;
      }
      await commitEntitlement(outcome.entitlement);
      return {
        status: outcome.entitlement.isPremium ? 'restored' : 'nothingToRestore',
      };
    },
    async refreshEntitlement() {
      const sequence = ++lastSequence;
      const outcome = await callReachableStore(() =>
        applyTimeout(billing.getEntitlement(), STORE_QUERY_TIMEOUT_MS),
      );
      if (outcome.status === 'answered') {
        await commitEntitlement(outcome.entitlement, sequence);
      }
    },
  };
}
