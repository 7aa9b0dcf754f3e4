import React from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';
import {useThemedStyles} from '../theme/useThemedStyles';
import {AppText} from './AppText';
import {Card} from './Card';
import {RichText} from './RichText';

interface InstructionListProps {
  /** Each may contain `**bold**` spans. */
  instructions: readonly string[];
}

export function InstructionList({
  instructions,
}: InstructionListProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <Card>
      {instructions.map((instruction, index) => (
        <View key={instruction} accessible style={styles.item}>
          <View style={styles.badge}>
            <AppText variant="pill" color="accent" style={styles.number}>
              {index + 1}
            </AppText>
          </View>
          <RichText style={styles.text}>{instruction}</RichText>
        </View>
      ))}
    </Card>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    item: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
    badge: {
      minWidth: 24,
      minHeight: 24,
      paddingHorizontal: spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.accentTint,
    },
    number: {fontVariant: ['tabular-nums']},
    text: {flex: 1, paddingTop: 1},
  });
}
