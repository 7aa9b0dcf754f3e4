import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/designTokens';
import type {ReportDetail} from '../../../domain/report';
import {AppText} from '../../../shared/components/AppText';
import {RowGroup} from '../../../shared/components/RowGroup';

export function DetailList({
  details,
}: {
  details: readonly ReportDetail[];
}): React.JSX.Element {
  return (
    <RowGroup>
      {details.map(({label, value}) => (
        <View key={label} accessible style={styles.row}>
          <AppText color="secondaryText">{label}</AppText>
          <AppText selectable variant="bodyStrong" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  value: {flexShrink: 1},
});
