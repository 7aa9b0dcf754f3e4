import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import {AppText} from './AppText';
import {RichText} from './RichText';

interface HeadingProps {
  title: string;
  /** May contain `**bold**` spans. */
  description?: string;
}

/** A screen's question or instruction. */
export function Heading({title, description}: HeadingProps): React.JSX.Element {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {description ? (
        <RichText color="secondaryText">{description}</RichText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({heading: {gap: spacing.sm}});
