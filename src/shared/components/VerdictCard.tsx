import type {LucideIcon} from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hand from 'lucide-react-native/icons/hand';
import Scale from 'lucide-react-native/icons/scale';
import React from 'react';
import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';
import {
  fontFamilies,
  radius,
  spacing,
  verdictColors,
} from '../../config/designTokens';
import type {ReportVerdict} from '../../domain/report';
import type {VerdictKey} from '../../domain/verdict';
import {AppText} from './AppText';
import {getMaxFontScale, typography} from '../theme/typography';

const VERDICT_ICONS: Record<VerdictKey, LucideIcon> = {
  green: BadgeCheck,
  yellow: Scale,
  red: Hand,
  incomplete: CircleDashed,
};

/** Fits the widest label at font scale 1. With less space, the titles wrap below the icon. */
const MIN_TITLES_WIDTH = 174;
const MAX_LABEL_SCALE = getMaxFontScale(typography.verdict.fontSize);

export function VerdictCard({
  verdict,
}: {
  verdict: Omit<ReportVerdict, 'explanation'>;
}): React.JSX.Element {
  const {background: backgroundColor, text: color} = verdictColors[verdict.key];
  const Icon = VERDICT_ICONS[verdict.key];
  const {fontScale} = useWindowDimensions();
  const flexBasis = MIN_TITLES_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE);
  return (
    <View style={[styles.card, {backgroundColor}]}>
      <View style={styles.titleRow}>
        <View style={styles.iconTile}>
          <Icon color={color} size={30} />
        </View>
        <View style={[styles.titles, {flexBasis}]}>
          <AppText variant="label" style={{color}}>
            {verdict.caption}
          </AppText>
          <AppText role="heading" variant="verdict" style={{color}}>
            {verdict.label}
          </AppText>
        </View>
      </View>
      <AppText style={[styles.headline, {color}]}>
        {verdict.alert && <Text style={styles.alert}>{verdict.alert} </Text>}
        {verdict.headline}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.xl, borderRadius: radius.hero},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  iconTile: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: 'rgba(255, 255, 255, 0.24)',
  },
  titles: {flexGrow: 1, flexShrink: 1},
  headline: {fontFamily: fontFamilies.medium},
  alert: {fontFamily: fontFamilies.extraBold},
});
