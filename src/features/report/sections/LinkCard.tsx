import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/designTokens';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';
import {IconTile} from '../../../shared/components/IconTile';
import {SpringPressable} from '../../../shared/components/SpringPressable';
import {useTheme} from '../../../shared/providers/ThemeProvider';

interface LinkCardProps {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  /** What `children` show, for screen readers. */
  summary: string;
  isHighlighted?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function LinkCard({
  title,
  caption,
  icon,
  summary,
  isHighlighted = false,
  onPress,
  children,
}: LinkCardProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <SpringPressable
      role="button"
      aria-label={[title, summary, caption].filter(Boolean).join(', ')}
      onPress={() => onPress()}>
      <Card
        style={
          isHighlighted && [styles.highlighted, {borderColor: colors.accent}]
        }>
        <View style={styles.titleRow}>
          {icon && <IconTile icon={icon} />}
          <View style={styles.titles}>
            <AppText variant="bodyStrong">{title}</AppText>
            {caption ? (
              <AppText variant="caption" color="secondaryText">
                {caption}
              </AppText>
            ) : null}
          </View>
          <ChevronRight color={colors.secondaryText} size={20} />
        </View>
        {children}
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  highlighted: {borderWidth: 2},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
});
