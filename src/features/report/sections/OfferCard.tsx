import Tag from 'lucide-react-native/icons/tag';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/designTokens';
import type {ReportOffer} from '../../../domain/report';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';
import {Pill} from '../../../shared/components/Pill';

interface OfferCardProps {
  offer: ReportOffer;
  askingPrice: string | null;
}

export function OfferCard({
  offer,
  askingPrice,
}: OfferCardProps): React.JSX.Element {
  const discount = `${offer.discountPct}% off`;
  const summary = offer.price
    ? `${offer.price} instead of ${askingPrice}, ${discount}`
    : discount;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${offer.label}: ${summary}`}
      style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" color="secondaryText">
          {offer.label}
        </AppText>
        <View style={styles.prices}>
          <AppText variant="verdict">{offer.price ?? discount}</AppText>
          {offer.price && (
            <AppText color="secondaryText" style={styles.askingPrice}>
              {askingPrice}
            </AppText>
          )}
        </View>
      </View>
      {offer.price && <Pill icon={Tag} label={discount} style={styles.pill} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: {flexShrink: 1, gap: spacing.xs},
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  askingPrice: {textDecorationLine: 'line-through'},
  pill: {alignSelf: 'center'},
});
