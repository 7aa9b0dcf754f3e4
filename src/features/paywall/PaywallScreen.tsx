import {useIsFocused} from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import React, {useEffect, useState} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {spacing} from '../../config/designTokens';
import type {PlanId} from '../../domain/entitlement';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {DeferredContent} from '../../shared/components/DeferredContent';
import {Notice} from '../../shared/components/Notice';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {StoreNotice} from '../../shared/components/StoreNotice';
import {useActiveInspection} from '../../shared/providers/ActiveInspectionProvider';
import {useServices} from '../../shared/providers/ServicesProvider';
import {useSubscription} from '../../shared/providers/SubscriptionProvider';
import type {ScreenProps} from '../../shared/routes';
import {LegalLinks} from './LegalLinks';
import {PlanList} from './PlanList';
import {describeRenewal, getPurchaseLabel} from './planText';
import {PremiumBenefits} from './PremiumBenefits';
import {useCheckout} from './useCheckout';
import {usePlans} from './usePlans';

/** Below this window height, in points divided by the font scale, the benefits omit their secondary text. */
const COMPACT_HEIGHT = 700;

export function PaywallScreen({
  navigation,
}: ScreenProps<'Paywall'>): React.JSX.Element {
  const {haptics} = useServices();
  const {isPremium} = useSubscription();
  const {record} = useActiveInspection();
  const {plans, reloadPlans} = usePlans();
  const checkout = useCheckout();
  const isFocused = useIsFocused();
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);

  // Covers a purchase, a restore and an approval that arrives later.
  useEffect(() => {
    if (isPremium && isFocused) {
      haptics.playFeedback();
      AccessibilityInfo.announceForAccessibility('Premium is active');
      navigation.goBack();
    }
  }, [haptics, isFocused, isPremium, navigation]);

  const products = plans.status === 'loaded' ? plans.products : [];
  const product =
    products.find(({planId}) => planId === selectedPlanId) ?? products[0];
  const hasLoadFailed = plans.status !== 'loading' && !product;
  const isSellersPhone =
    record?.inspection.mode === 'buying' &&
    record.inspection.target === 'thisPhone';

  return (
    <Screen
      isPinnedToEnd={checkout.noticeKey !== null || hasLoadFailed}
      header={
        <ScreenHeader
          leadingAction="close"
          onLeadingPress={navigation.goBack}
          trailing={
            <Button
              label="Restore"
              variant="text"
              isBusy={checkout.runningOperation === 'restore'}
              onPress={checkout.startRestore}
            />
          }
        />
      }>
      {isSellersPhone && (
        <Notice
          tone="warn"
          icon={UserRound}
          title="Is this the seller’s phone?"
          message="The store account signed in here would pay. Close this and send the PDF to yourself."
        />
      )}
      <PremiumBenefits
        hasLogo={!isCompact && !isSellersPhone && !checkout.noticeKey}
        isCompact={isCompact}
      />
      <DeferredContent>
        <PlanList
          plans={plans}
          selectedPlanId={product?.planId}
          onSelect={setSelectedPlanId}
        />
        {checkout.noticeKey && <StoreNotice noticeKey={checkout.noticeKey} />}
        {product && !checkout.noticeKey && !isSellersPhone && !isCompact && (
          <AppText variant="caption" color="secondaryText" isCentered>
            The store account signed in on this phone pays.
          </AppText>
        )}
        {/* The actions scroll: as a fixed footer, they hide the plans at large text sizes. */}
        <View style={styles.actions}>
          {product && (
            <>
              <Button
                label={getPurchaseLabel(product)}
                isBusy={checkout.runningOperation === 'purchase'}
                // A decline is never reported, so the pending state must not outlive this screen.
                isDisabled={checkout.noticeKey === 'pending'}
                onPress={() => checkout.startPurchase(product.planId)}
              />
              <AppText variant="caption" color="secondaryText" isCentered>
                {describeRenewal(product)}
              </AppText>
            </>
          )}
          {hasLoadFailed && (
            <Button label="Retry" icon={RotateCcw} onPress={reloadPlans} />
          )}
          <LegalLinks />
        </View>
      </DeferredContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {marginTop: 'auto', gap: spacing.md},
});
