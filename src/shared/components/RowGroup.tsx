import React, {Children, isValidElement} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import type {ThemeColors} from '../../config/designTokens';
import {useThemedStyles} from '../theme/useThemedStyles';
import {Card} from './Card';

export const ROW_GROUP_PADDING = 14;

interface RowGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({style, children}: RowGroupProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    group: {gap: 0, paddingVertical: 0, paddingHorizontal: ROW_GROUP_PADDING},
    divided: {borderTopWidth: 1, borderTopColor: colors.border},
  });
}
