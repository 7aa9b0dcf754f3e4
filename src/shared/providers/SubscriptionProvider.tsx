import React, {createContext, useEffect, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import type {Entitlement} from '../../domain/entitlement';
import {createEntitlementStore} from '../../services/subscription/entitlementStore';
import {
  createSubscriptionService,
  type SubscriptionService,
} from '../../services/subscription/subscriptionService';
import {LaunchScreen} from '../components/LaunchScreen';
import {useIsEntitlementActive} from '../hooks/useIsEntitlementActive';
import {useIsForeground} from '../hooks/useIsForeground';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {useServices} from './ServicesProvider';

interface Subscription extends SubscriptionService {
  /** The only value to gate on: `entitlement.isPremium` may have lapsed. */
  isPremium: boolean;
  /** The store's last answer; null when none is cached. */
  entitlement: Entitlement | null;
}

const SubscriptionContext = createContext<Subscription | null>(null);

/** Renders `children` once the keychain is read. It never waits for the store. */
export function SubscriptionProvider({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  const {billing, network, secureStorage} = useServices();
  const isForeground = useIsForeground();
  const [isCacheRead, setIsCacheRead] = useState(false);
  const [entitlement, setEntitlement] = useState<Entitlement | null>(null);
  const [entitlementStore] = useState(() =>
    createEntitlementStore(secureStorage),
  );
  const [service] = useState(() =>
    createSubscriptionService({
      billing,
      network,
      entitlementStore,
      onEntitlementChange: setEntitlement,
    }),
  );
  const isPremium = useIsEntitlementActive(
    entitlement,
    service.refreshEntitlement,
  );

  useEffect(() => {
    void entitlementStore.readEntitlement().then(cachedEntitlement => {
      setEntitlement(cachedEntitlement);
      setIsCacheRead(true);
    });
  }, [entitlementStore]);

  useEffect(() => {
    if (!isCacheRead || !isForeground) {
      return;
    }
    void service.refreshEntitlement();
    return billing.subscribeToUpdates(service.refreshEntitlement);
  }, [billing, isCacheRead, isForeground, service]);

  const subscription = useMemo(
    () => ({...service, isPremium, entitlement}),
    [service, isPremium, entitlement],
  );
  return (
    <SubscriptionContext value={subscription}>
      {isCacheRead ? children : <LaunchScreen />}
    </SubscriptionContext>
  );
}

export function useSubscription(): Subscription {
  return useRequiredContext(SubscriptionContext, 'SubscriptionProvider');
}
