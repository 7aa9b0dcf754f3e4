import React from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, sizes, spacing} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';
import {useThemedStyles} from '../theme/useThemedStyles';
import {AppText} from './AppText';
import {SpringPressable} from './SpringPressable';

interface ChoiceChipsProps<Value extends string> {
  /** The screen-reader label of the group. */
  label: string;
  choices: readonly {value: Value; label: string}[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** A compact radio group for short labels. */
export function ChoiceChips<Value extends string>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  // An even number of choices forms two equal columns; an odd number, three.
  // The percentages leave room for the gaps on a 320-point screen.
  const minWidth = choices.length % 2 === 0 ? '48.5%' : '31.4%';
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => {
        const isSelected = choice.value === selectedValue;
        return (
          <SpringPressable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onSelect(choice.value)}
            style={[styles.chip, {minWidth}, isSelected && styles.selected]}>
            <AppText
              variant="bodyStrong"
              isCentered
              color={isSelected ? 'accent' : 'secondaryText'}>
              {choice.label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    chip: {
      flexGrow: 1,
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  });
}
