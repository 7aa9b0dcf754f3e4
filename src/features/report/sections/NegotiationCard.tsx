import React from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../../../config/designTokens';
import type {ThemeColors} from '../../../config/designTokens';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';
import {useThemedStyles} from '../../../shared/theme/useThemedStyles';

export function NegotiationCard({
  lines,
}: {
  lines: readonly string[];
}): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <Card>
      <AppText role="heading" variant="label" color="secondaryText">
        What to say to the seller
      </AppText>
      <View style={styles.bubbles}>
        {lines.map(line => (
          <View key={line} style={styles.bubble}>
            <AppText>{line}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    bubbles: {alignItems: 'flex-start', gap: spacing.sm},
    bubble: {
      maxWidth: '100%',
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: radius.card,
      borderBottomLeftRadius: spacing.xs,
      backgroundColor: colors.accentTint,
    },
  });
}
