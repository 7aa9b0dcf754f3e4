import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import type {PlanId} from '../../domain/entitlement';
import {Entrance} from '../../shared/components/Entrance';
import {StatusView} from '../../shared/components/StatusView';
import {STORE_NOTICES} from '../../shared/components/StoreNotice';
import {PlanCard} from './PlanCard';
import type {PlansState} from './usePlans';

interface PlanListProps {
  plans: PlansState;
  selectedPlanId: PlanId | undefined;
  onSelect: (planId: PlanId) => void;
}

/** The plan cards, or why there are none. */
export function PlanList({
  plans,
  selectedPlanId,
  onSelect,
}: PlanListProps): React.JSX.Element {
  if (plans.status === 'loading') {
    return <StatusView isLoading title="Loading plans" />;
  }
  if (plans.status !== 'loaded') {
    const noticeKey =
      plans.status === 'offline' ? 'offlinePurchase' : plans.status;
    return <StatusView {...STORE_NOTICES[noticeKey]} />;
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {plans.products.map((product, index) => (
        <Entrance key={product.planId} index={index + 1}>
          <PlanCard
            product={product}
            isSelected={product.planId === selectedPlanId}
            onSelect={() => onSelect(product.planId)}
          />
        </Entrance>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.md}});
