import type {LucideIcon} from 'lucide-react-native';
import React, {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {
  fontFamilies,
  radius,
  sizes,
  spacing,
} from '../../../config/designTokens';
import type {ThemeColors, Tone} from '../../../config/designTokens';
import {AppText} from '../../../shared/components/AppText';
import {ListRow} from '../../../shared/components/ListRow';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useTheme} from '../../../shared/providers/ThemeProvider';
import {getMaxFontScale, typography} from '../../../shared/theme/typography';
import {useThemedStyles} from '../../../shared/theme/useThemedStyles';

interface NumberRowProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  caption: string;
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

/** A row whose whole number is typed or corrected in place. */
export function NumberRow({
  icon,
  tone,
  label,
  caption,
  text,
  error,
  onChangeText,
}: NumberRowProps): React.JSX.Element {
  const {colors, isDark} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        caption={caption}
        trailing={
          <TextInput
            aria-label={label}
            value={text}
            placeholder="Type"
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.accent}
            keyboardType="number-pad"
            keyboardAppearance={isDark ? 'dark' : 'light'}
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={getMaxFontScale(typography.value.fontSize)}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              text !== '' && styles.filled,
              isFocused && styles.focused,
              error !== null && styles.invalid,
            ]}
          />
        }
      />
      {error ? (
        <AppText variant="caption" color="fail" style={styles.error}>
          {error}
        </AppText>
      ) : null}
    </>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    input: {
      width: 84,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
      color: colors.text,
      fontFamily: fontFamilies.regular,
      fontSize: typography.value.fontSize,
      textAlign: 'center',
    },
    filled: {fontFamily: fontFamilies.bold},
    focused: {borderColor: colors.accent},
    invalid: {borderColor: colors.fail},
    error: {marginBottom: spacing.md},
  });
}
