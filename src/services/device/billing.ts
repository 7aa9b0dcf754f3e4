import type {Entitlement, PlanId} from '../../domain/entitlement';

export interface StoreProduct {
  planId: PlanId;
  /** The recurring price, formatted by the store, such as `19,99 €`. */
  displayPrice: string;
  /** Zero when the plan has no free trial or the account is not eligible. */
  trialDayCount: number;
}

/** `offline`: the store was not reached. `unavailable`: the store refused. */
export type StoreFailure = {status: 'offline' | 'unavailable'};

export type ProductsOutcome =
  {status: 'loaded'; products: StoreProduct[]} | StoreFailure;

export type EntitlementOutcome =
  {status: 'answered'; entitlement: Entitlement} | StoreFailure;

export type PurchaseOutcome =
  | {status: 'purchased'; entitlement: Entitlement}
  | {status: 'cancelled' | 'pending'}
  | StoreFailure;

/** The App Store or Google Play. No method has a timeout of its own. */
export interface BillingService {
  /** A `loaded` outcome has at least one product. */
  getProducts(): Promise<ProductsOutcome>;
  /** Settles when the payment sheet closes. */
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  /** On iOS it shows a sign-in sheet, which the user can cancel. */
  restore(): Promise<EntitlementOutcome | {status: 'cancelled'}>;
  /** While offline, both stores can answer from their local cache. */
  getEntitlement(): Promise<EntitlementOutcome>;
  /** Signals a renewal, a refund or the approval of a pending purchase. */
  subscribeToUpdates(listener: () => void): () => void;
  openManagementPage(): Promise<void>;
}
