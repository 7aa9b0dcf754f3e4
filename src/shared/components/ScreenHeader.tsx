import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../config/designTokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  leadingAction?: 'back' | 'close';
  onLeadingPress: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leadingAction = 'back',
  onLeadingPress,
  trailing,
}: ScreenHeaderProps): React.JSX.Element {
  const isBack = leadingAction === 'back';
  return (
    <View style={styles.header}>
      <IconButton
        icon={isBack ? ChevronLeft : X}
        label={isBack ? 'Back' : 'Close'}
        onPress={onLeadingPress}
      />
      <View style={styles.titles}>
        {title ? (
          <AppText role="heading" variant="button" isCentered numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" isCentered>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  titles: {flex: 1},
  trailing: {minWidth: sizes.touchTarget},
});
