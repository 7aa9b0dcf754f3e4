import type {LucideIcon} from 'lucide-react-native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../config/designTokens';
import {useTheme} from '../providers/ThemeProvider';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon: Icon,
  tone = 'accent',
  size = 44,
}: IconTileProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[`${tone}Tint`],
        },
      ]}>
      <Icon color={colors[tone]} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
