import React from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/designTokens';
import {AppText} from './AppText';

export function SectionLabel({
  children,
}: {
  children: string;
}): React.JSX.Element {
  return (
    <AppText
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {marginTop: spacing.xs, marginBottom: -spacing.xs},
});
