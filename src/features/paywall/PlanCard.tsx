import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import type {StoreProduct} from '../../services/device/billing';
import {AppText} from '../../shared/components/AppText';
import {OptionCard} from '../../shared/components/OptionCard';
import {Pill} from '../../shared/components/Pill';
import {PLAN_TEXT} from './planText';

interface PlanCardProps {
  product: StoreProduct;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  product: {planId, displayPrice, trialDayCount},
  isSelected,
  onSelect,
}: PlanCardProps): React.JSX.Element {
  const {title, caption, period} = PLAN_TEXT[planId];
  const trialLabel = trialDayCount > 0 ? `${trialDayCount} days free` : null;
  return (
    <OptionCard
      label={[title, `${displayPrice} ${period}`, trialLabel]
        .filter(Boolean)
        .join(', ')}
      isSelected={isSelected}
      onSelect={onSelect}>
      <View style={styles.row}>
        <View style={styles.text}>
          <View style={styles.row}>
            <AppText variant="button">{title}</AppText>
            {trialLabel ? <Pill label={trialLabel} tone="pass" /> : null}
          </View>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        </View>
        <AppText variant="value">{displayPrice}</AppText>
      </View>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  text: {flexGrow: 1, flexShrink: 1, gap: 2},
});
