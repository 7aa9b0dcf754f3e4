import Handshake from 'lucide-react-native/icons/handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import type {InspectionMode} from '../../domain/inspection/types';
import {AppText} from '../../shared/components/AppText';
import {IconTile} from '../../shared/components/IconTile';
import {OptionCard} from '../../shared/components/OptionCard';

const MODES = [
  {
    value: 'buying',
    icon: Handshake,
    title: 'Buying',
    caption: 'Check it before you pay',
  },
  {
    value: 'own',
    icon: HeartPulse,
    title: 'My phone',
    caption: 'Before a sale, trade-in or claim',
  },
] as const;

interface ModePickerProps {
  mode: InspectionMode;
  onSelect: (mode: InspectionMode) => void;
}

export function ModePicker({
  mode,
  onSelect,
}: ModePickerProps): React.JSX.Element {
  return (
    <View
      role="radiogroup"
      aria-label="Whose phone is it?"
      style={styles.group}>
      {MODES.map(({value, icon, title, caption}) => (
        <OptionCard
          key={value}
          label={title}
          isSelected={value === mode}
          onSelect={() => onSelect(value)}
          indicatorPosition="corner"
          style={styles.card}>
          <IconTile icon={icon} tone={value === mode ? 'accent' : 'neutral'} />
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        </OptionCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', gap: spacing.md},
  card: {flex: 1},
  title: {marginTop: spacing.md},
});
