import {useNavigation} from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import React, {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {
  StoreNotice,
  type StoreNoticeKey,
} from '../../shared/components/StoreNotice';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useServices} from '../../shared/providers/ServicesProvider';
import {useFreeSave} from '../../shared/providers/StorageProvider';
import {useSubscription} from '../../shared/providers/SubscriptionProvider';
import {useTheme} from '../../shared/providers/ThemeProvider';
import {describeSubscription} from './describeSubscription';

export function SubscriptionSection(): React.JSX.Element {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {billing, locale} = useServices();
  const {isPremium, entitlement, restore} = useSubscription();
  const {isFreeSaveUsed} = useFreeSave();
  const {runOperation, isRunning: isRestoring} = useAsyncAction();
  const [noticeKey, setNoticeKey] = useState<StoreNoticeKey | null>(null);

  function restoreSubscription(): void {
    void runOperation(async () => {
      setNoticeKey(null);
      setNoticeKey((await restore()).status);
    });
  }

  function openManagementPage(): void {
    billing.openManagementPage().catch(() => setNoticeKey('unavailable'));
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Crown}
          tone="warn"
          {...describeSubscription(
            {isPremium, entitlement, isFreeSaveUsed},
            locale.getLanguageTag(),
          )}
          onPress={isPremium ? undefined : () => navigation.navigate('Paywall')}
        />
        {entitlement?.isPremium && (
          <ListRow
            icon={CreditCard}
            title="Manage subscription"
            caption="Opens your store account"
            onPress={openManagementPage}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title="Restore purchases"
          caption={isRestoring ? 'Asking the store' : 'From your store account'}
          trailing={
            isRestoring ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : undefined
          }
          onPress={restoreSubscription}
        />
      </RowGroup>
      {noticeKey && <StoreNotice noticeKey={noticeKey} />}
    </>
  );
}
