import React from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {radius, spacing} from '../../../../config/designTokens';
import type {ThemeColors} from '../../../../config/designTokens';
import {AppText} from '../../../../shared/components/AppText';
import {SpringPressable} from '../../../../shared/components/SpringPressable';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {useThemedStyles} from '../../../../shared/theme/useThemedStyles';
import type {TestPattern} from './testPatterns';
import {Waveform} from './Waveform';

interface PatternTileProps {
  pattern: TestPattern;
  isCurrent: boolean;
  onPress: () => void;
}

export function PatternTile({
  pattern,
  isCurrent,
  onPress,
}: PatternTileProps): React.JSX.Element {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const color = isCurrent ? 'accent' : 'secondaryText';
  return (
    <SpringPressable
      role="button"
      aria-label={`Play ${pattern.label}`}
      onPress={onPress}
      style={[styles.tile, isCurrent && styles.current]}>
      <Svg width={40} height={24} viewBox="-20 -12 40 24" aria-hidden>
        <Waveform
          envelope={pattern.envelope}
          width={40}
          height={20}
          color={colors[color]}
        />
      </Svg>
      <AppText variant="pill" color={color}>
        {pattern.label}
      </AppText>
    </SpringPressable>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    tile: {
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.sm,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    current: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  });
}
