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
  // Just under 100%, so that rounding cannot wrap the last column.
  const minWidth = `${99.8 / items.length}%` as const;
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  // Padding replaces `columnGap`, which a percentage `minWidth` cannot subtract.
  column: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.xs},
});
