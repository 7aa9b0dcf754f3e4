import React, {Children, isValidElement} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';

/** Lays buttons or tiles out in equal columns, which wrap when large text needs the width. */
export function WrappingRow({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  const items = Children.toArray(children).filter(isValidElement);
  const minWidth = `${90 / items.length}%` as const;
  return (
    <View style={styles.row}>
      {items.map(item => (
        <View key={item.key} style={[styles.column, {minWidth}]}>
          {item}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  column: {flexGrow: 1, maxWidth: '100%'},
});
