import type {LucideIcon} from 'lucide-react-native';
import React from 'react';
import {StyleSheet} from 'react-native';
import {
  darkColors,
  fixedColors,
  radius,
  sizes,
} from '../../../config/designTokens';
import {AppText} from '../AppText';
import {SpringPressable} from '../SpringPressable';

interface ViewfinderButtonProps {
  label: string;
  icon?: LucideIcon;
  text?: string;
  isHighlighted: boolean;
  onPress: () => void;
}

/** A round control over the preview, legible on any picture. */
export function ViewfinderButton({
  label,
  icon: Icon,
  text,
  isHighlighted,
  onPress,
}: ViewfinderButtonProps): React.JSX.Element {
  const color = isHighlighted ? fixedColors.viewfinder : darkColors.text;
  return (
    <SpringPressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isHighlighted && styles.highlighted]}>
      {Icon && <Icon color={color} size={22} />}
      {text ? (
        <AppText variant="button" style={{color}}>
          {text}
        </AppText>
      ) : null}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: darkColors.border,
  },
  highlighted: {backgroundColor: darkColors.warn},
});
