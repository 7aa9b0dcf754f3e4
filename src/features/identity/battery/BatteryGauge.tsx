import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Text} from 'react-native-svg';
import {chartColors, spacing} from '../../../config/designTokens';
import {gradeBattery} from '../../../domain/identity';
import type {BatteryReading} from '../../../domain/identity';
import {Card} from '../../../shared/components/Card';
import {ProgressRing} from '../../../shared/components/ProgressRing';
import {ResultPill} from '../../../shared/components/ResultPill';
import {RichText} from '../../../shared/components/RichText';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useTheme} from '../../../shared/providers/ThemeProvider';
import {typography} from '../../../shared/theme/typography';
import {describeBattery} from './describeBattery';

/** Large text makes the column taller than this, and it then moves below the ring. */
const MAX_COLUMN_HEIGHT = 190;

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
  const [isStacked, setIsStacked] = useState(false);
  const {capacityPercent} = reading;
  const result = gradeBattery(reading);
  const description = describeBattery(reading);
  useAnnouncement(
    description && `${description.label}. ${description.message}`,
  );
  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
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
          // Drawn, so that it fits the ring at any font scale. The field below repeats it.
          <Svg width={90} height={32} aria-hidden>
            <Text
              x={45}
              y={25}
              textAnchor="middle"
              fontFamily={typography.title.fontFamily}
              fontSize={typography.title.fontSize}
              fill={colors.text}>
              {`${capacityPercent}%`}
            </Text>
          </Svg>
        )}
      </ProgressRing>
      <View
        style={[styles.text, !isStacked && styles.column]}
        onLayout={({nativeEvent}) =>
          setIsStacked(
            isStacked || nativeEvent.layout.height > MAX_COLUMN_HEIGHT,
          )
        }>
        {description && (
          <ResultPill result={result} label={description.label} />
        )}
        <RichText>{description?.message ?? instruction}</RichText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.lg},
  row: {flexDirection: 'row'},
  text: {gap: spacing.sm},
  column: {flex: 1},
});
