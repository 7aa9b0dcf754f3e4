import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import {useTheme} from '../providers/ThemeProvider';
import {Pill} from './Pill';

export function SettingsPath({
  segments,
}: {
  segments: readonly string[];
}): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`Open ${segments.join(', then ')}`}
      style={styles.path}>
      {segments.map((segment, index) => (
        <View key={segment} style={styles.segment}>
          <Pill label={segment} style={styles.pill} />
          {index < segments.length - 1 && (
            <ChevronRight color={colors.secondaryText} size={14} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  path: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  segment: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pill: {flexShrink: 1},
});
