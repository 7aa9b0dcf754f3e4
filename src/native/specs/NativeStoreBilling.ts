import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeProduct = {
  productId: string;
  displayPrice: string;
  /** ISO 8601 duration, such as `P1W`. Absent unless the account is eligible. */
  trialPeriod?: string;
};

/** A paid, current subscription. Google Play reports only `productId`. */
export type NativeSubscription = {
  productId: string;
  expiresAtMs?: number;
  inTrial?: boolean;
};

/**
 * A store failure rejects with the code `cancelled`, `pending`, `offline` or
 * `unavailable`.
 */
export interface Spec extends TurboModule {
  /** Omits each ID that the store does not know. */
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  /** Resolves once the payment is complete. */
  purchase(productId: string): Promise<NativeSubscription>;
  getSubscriptions(): Promise<NativeSubscription[]>;
  /** Synchronises with the store account first. iOS shows a sign-in sheet. */
  restoreSubscriptions(): Promise<NativeSubscription[]>;
  readonly onSubscriptionsChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
