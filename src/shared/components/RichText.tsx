import React from 'react';
import {StyleSheet, Text} from 'react-native';
import {fontFamilies} from '../../config/designTokens';
import {AppText} from './AppText';
import type {AppTextProps} from './AppText';

interface RichTextProps extends AppTextProps {
  /** App copy with `**bold**` spans. Never pass text that a user typed. */
  children: string;
}

export function RichText({
  children,
  ...textProps
}: RichTextProps): React.JSX.Element {
  return (
    <AppText {...textProps}>
      {children.split('**').map((span, index) =>
        index % 2 === 0 ? (
          span
        ) : (
          <Text key={index} style={styles.bold}>
            {span}
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({bold: {fontFamily: fontFamilies.bold}});
