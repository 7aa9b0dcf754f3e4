import type {LucideIcon} from 'lucide-react-native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import type {Tone} from '../../config/designTokens';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

interface CardTitleProps {
  title: string;
  icon: LucideIcon;
  tone?: Tone;
  iconSize?: number;
}

export function CardTitle({
  title,
  icon,
  tone,
  iconSize,
}: CardTitleProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={iconSize} />
      <AppText role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
