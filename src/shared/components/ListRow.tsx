import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import type {ThemeColors, Tone} from '../../config/designTokens';
import {useTheme} from '../providers/ThemeProvider';
import {LARGE_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {IconTile} from './IconTile';
import {SpringPressable} from './SpringPressable';

interface ListRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  titleColor?: keyof ThemeColors;
  caption?: string;
  /** Replaces the chevron of a pressable row. It wraps below the text when narrow. */
  trailing?: ReactNode;
  /** What `trailing` shows, for the screen-reader label of a pressable row. */
  trailingLabel?: string;
  onPress?: () => void;
  /** Prepares what `onPress` opens. A scroll that starts on the row calls it too. */
  onPressIn?: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  titleColor,
  caption,
  trailing,
  trailingLabel,
  onPress,
  onPressIn,
}: ListRowProps): React.JSX.Element {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  // `trailing` wraps first when the text cannot: a single word, or a large font scale.
  const hasTextPriority =
    (!caption && !title.includes(' ')) || fontScale > LARGE_FONT_SCALE;
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.body}>
        <View style={hasTextPriority ? styles.contentWidthText : styles.text}>
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {onPress && trailing === undefined && (
        <ChevronRight color={colors.secondaryText} size={20} />
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <SpringPressable
      role="button"
      aria-label={[title, caption, trailingLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      onPressIn={onPressIn}
      style={styles.row}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: {flexGrow: 1, flexShrink: 1, flexBasis: '50%'},
  contentWidthText: {flexGrow: 1, maxWidth: '100%'},
  trailing: {maxWidth: '100%'},
});
