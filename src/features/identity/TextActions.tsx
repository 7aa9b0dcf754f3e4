import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import {Button} from '../../shared/components/Button';
import type {ButtonProps} from '../../shared/components/Button';

interface TextActionsProps {
  /** A `false` element is an action that does not apply now. */
  actions: (Pick<ButtonProps, 'label' | 'tone' | 'onPress'> | false)[];
}

/** The last row of a footer. Long labels wrap inside the row to keep the footer short. */
export function TextActions({actions}: TextActionsProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      {actions.map(
        action =>
          action && (
            <Button
              key={action.label}
              {...action}
              variant="text"
              style={styles.action}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 66,
    paddingHorizontal: spacing.xs,
  },
});
