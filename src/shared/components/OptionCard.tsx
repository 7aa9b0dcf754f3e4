import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import React from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {radius, sizes, spacing} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';
import {useTheme} from '../providers/ThemeProvider';
import {useThemedStyles} from '../theme/useThemedStyles';
import {SpringPressable} from './SpringPressable';

const INDICATORS = {
  radio: {selected: CircleCheck, unselected: Circle},
  checkbox: {selected: SquareCheck, unselected: Square},
};

interface OptionCardProps {
  /** The screen-reader label. */
  label: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onSelect: () => void;
  /** Where the indicator is: before the content, or in the top corner. */
  indicatorPosition?: 'leading' | 'corner';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One choice of a radio or checkbox group. */
export function OptionCard({
  label,
  role = 'radio',
  isSelected,
  onSelect,
  indicatorPosition = 'leading',
  style,
  children,
}: OptionCardProps): React.JSX.Element {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const Indicator = INDICATORS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <SpringPressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selected, style]}>
      <View style={indicatorPosition === 'corner' && styles.corner}>
        <Indicator
          color={isSelected ? colors.accent : colors.secondaryText}
          size={22}
          strokeWidth={isSelected ? 2 : 1.5}
        />
      </View>
      <View
        style={[
          styles.content,
          indicatorPosition === 'corner' && styles.stretched,
        ]}>
        {children}
      </View>
    </SpringPressable>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    card: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: 14,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    // The padding compensates for the wider border, so the content does not move.
    selected: {padding: 13, borderWidth: 2, borderColor: colors.accent},
    corner: {position: 'absolute', top: spacing.md, right: spacing.md},
    content: {flex: 1},
    stretched: {alignSelf: 'stretch'},
  });
}
