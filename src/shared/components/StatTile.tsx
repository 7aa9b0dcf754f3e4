import React from 'react';
import {StyleSheet} from 'react-native';
import {radius, spacing} from '../../config/designTokens';
import {AppText} from './AppText';
import {Card} from './Card';

interface StatTileProps {
  label: string;
  value: string;
}

/** One labelled reading. Place several in a `WrappingRow`. */
export function StatTile({label, value}: StatTileProps): React.JSX.Element {
  return (
    <Card accessible style={styles.tile}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="value">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 0,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
});
