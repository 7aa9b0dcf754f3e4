import {startTransition, useEffect, useState} from 'react';
import type {PlansOutcome} from '../../services/subscription/subscriptionService';
import {useSubscription} from '../../shared/providers/SubscriptionProvider';

export type PlansState = PlansOutcome | {status: 'loading'};

/** Loads the plans on mount and on each `reloadPlans`. */
export function usePlans(): {plans: PlansState; reloadPlans: () => void} {
  const {loadPlans, refreshEntitlement} = useSubscription();
  const [plans, setPlans] = useState<PlansState>({status: 'loading'});
  const isLoading = plans.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      // Cached plans arrive at once, and must not delay the Paywall's first frame.
      void loadPlans().then(outcome =>
        startTransition(() => setPlans(outcome)),
      );
      // A subscriber whose cache lapsed offline must not be asked to pay again.
      void refreshEntitlement();
    }
  }, [isLoading, loadPlans, refreshEntitlement]);

  return {plans, reloadPlans: () => setPlans({status: 'loading'})};
}
