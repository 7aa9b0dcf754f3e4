import CircleAlert from 'lucide-react-native/icons/circle-alert';
import React, {useState} from 'react';
import type {ReactNode, Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {fontFamilies, radius, sizes, spacing} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useTheme} from '../providers/ThemeProvider';
import {getMaxFontScale} from '../theme/typography';
import {useThemedStyles} from '../theme/useThemedStyles';
import {AppText} from './AppText';

const INPUT_FONT_SIZE = 16;

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown at the end of the label line, such as a character count. */
  hint?: string;
  error?: string | null;
  isValid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isValid = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const {colors, isDark} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant="label" color="secondaryText" style={styles.flexible}>
          {label}
        </AppText>
        {hint ? (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          isValid && styles.valid,
          Boolean(error) && styles.invalid,
        ]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={getMaxFontScale(INPUT_FONT_SIZE)}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {error ? (
        <View style={styles.errorLine}>
          <CircleAlert color={colors.fail} size={16} />
          <AppText variant="caption" color="fail" style={styles.flexible}>
            {error}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    field: {gap: spacing.sm, marginTop: spacing.xs},
    labelLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    flexible: {flex: 1},
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: 14,
      paddingRight: spacing.sm,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: {borderColor: colors.accent},
    valid: {borderColor: colors.pass},
    invalid: {borderColor: colors.fail},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.buttonHeight - 2,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      fontFamily: fontFamilies.medium,
      fontSize: INPUT_FONT_SIZE,
      color: colors.text,
    },
    multiline: {minHeight: 120, maxHeight: 220, textAlignVertical: 'top'},
    trailing: {flexDirection: 'row', alignItems: 'center'},
    errorLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  });
}
