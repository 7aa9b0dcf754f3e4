import React from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../../config/designTokens';
import {AppText} from '../../../../shared/components/AppText';
import {Card} from '../../../../shared/components/Card';

interface ReadingCardProps {
  value: string;
  unit: string;
  caption: string;
  /** A result or a countdown, opposite the value. */
  pill: ReactNode;
  children: ReactNode;
}

/** One large reading above its chart. */
export function ReadingCard({
  value,
  unit,
  caption,
  pill,
  children,
}: ReadingCardProps): React.JSX.Element {
  return (
    <Card>
      <View>
        <View style={styles.header}>
          <AppText variant="reading">
            {value}
            <AppText variant="heading">{` ${unit}`}</AppText>
          </AppText>
          {pill}
        </View>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
