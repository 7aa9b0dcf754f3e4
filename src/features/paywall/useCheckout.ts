import {useState} from 'react';
import type {PlanId} from '../../domain/entitlement';
import type {PurchaseOutcome} from '../../services/device/billing';
import type {StoreNoticeKey} from '../../shared/components/StoreNotice';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useSubscription} from '../../shared/providers/SubscriptionProvider';

type Operation = 'purchase' | 'restore';

interface Checkout {
  /** One operation runs at a time. */
  runningOperation: Operation | null;
  /** The outcome of the last operation. */
  noticeKey: StoreNoticeKey | null;
  startPurchase(planId: PlanId): void;
  startRestore(): void;
}

const PURCHASE_NOTICE_KEYS: Record<
  PurchaseOutcome['status'],
  StoreNoticeKey | null
> = {
  purchased: null,
  cancelled: 'cancelled',
  pending: 'pending',
  offline: 'offlinePurchase',
  unavailable: 'refused',
};

export function useCheckout(): Checkout {
  const {purchase, restore} = useSubscription();
  const {runOperation, isRunning} = useAsyncAction();
  const [lastOperation, setLastOperation] = useState<Operation | null>(null);
  const [noticeKey, setNoticeKey] = useState<StoreNoticeKey | null>(null);

  function startOperation(
    operation: Operation,
    callStore: () => Promise<StoreNoticeKey | null>,
  ): void {
    void runOperation(async () => {
      setLastOperation(operation);
      setNoticeKey(null);
      setNoticeKey(await callStore());
    });
  }

  return {
    runningOperation: isRunning ? lastOperation : null,
    noticeKey,
    startPurchase: planId =>
      startOperation(
        'purchase',
        async () => PURCHASE_NOTICE_KEYS[(await purchase(planId)).status],
      ),
    startRestore: () =>
      startOperation('restore', async () => (await restore()).status),
  };
}
