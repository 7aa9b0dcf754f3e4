import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {chartColors, spacing} from '../../../config/designTokens';
import {gradeBattery} from '../../../domain/identity';
import type {BatteryReading} from '../../../domain/identity';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';
import {ProgressRing} from '../../../shared/components/ProgressRing';
import {ResultPill} from '../../../shared/components/ResultPill';
import {RichText} from '../../../shared/components/RichText';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useTheme} from '../../../shared/providers/ThemeProvider';
import {describeBattery} from './describeBattery';

/** With less width at the default font scale, the text moves below the ring. */
const MIN_TEXT_WIDTH = 120;

interface BatteryGaugeProps {
  reading: BatteryReading;
  /** Shown until `reading` gives a result. May contain `**bold**` spans. */
  instruction: string;
}

export function BatteryGauge({
  reading,
  instruction,
}: BatteryGaugeProps): React.JSX.Element {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const {capacityPercent} = reading;
  const result = gradeBattery(reading);
  const description = describeBattery(reading);
  useAnnouncement(
    description && `${description.label}. ${description.message}`,
  );
  return (
    <Card style={styles.card}>
      <ProgressRing
        progress={(capacityPercent ?? 0) / 100}
        color={result === 'pass' ? chartColors.pass : chartColors.warn}>
        {capacityPercent === null ? (
          <BatteryMedium
            color={description ? colors.warn : colors.accent}
            size={44}
            strokeWidth={1.5}
          />
        ) : (
          <AppText variant="title" maxFontSizeMultiplier={1}>
            {`${capacityPercent}%`}
          </AppText>
        )}
      </ProgressRing>
      <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        {description && (
          <ResultPill result={result} label={description.label} />
        )}
        <RichText>{description?.message ?? instruction}</RichText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  text: {flexGrow: 1, flexShrink: 1, gap: spacing.sm},
});
