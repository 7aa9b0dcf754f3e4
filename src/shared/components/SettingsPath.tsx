import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React, {Fragment} from 'react';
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
        <Fragment key={segment}>
          {index > 0 && <ChevronRight color={colors.secondaryText} size={14} />}
          <Pill label={segment} />
        </Fragment>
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
});
