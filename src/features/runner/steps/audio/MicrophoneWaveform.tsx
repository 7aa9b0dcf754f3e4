import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {
  MICROPHONE_DURATION_SECONDS,
  MICROPHONE_FLOOR_SECONDS,
  MICROPHONE_PASS_DB,
} from '../../../../config/audio';
import {MICROPHONE_ANALYSIS} from '../../../../config/audioAnalysis';
import {spacing} from '../../../../config/designTokens';
import {AppText} from '../../../../shared/components/AppText';
import {useTheme} from '../../../../shared/providers/ThemeProvider';

const HEIGHT = 112;
const CENTER_Y = HEIGHT / 2;
const BAR_WIDTH = 3;
/** Half the height of the band that stands for the noise floor. */
const FLOOR_HEIGHT = 8;
const MIN_SCALE_DB = 30;
const BAR_COUNT = Math.round(
  MICROPHONE_DURATION_SECONDS / MICROPHONE_ANALYSIS.waveformBarSeconds,
);
const FLOOR_BAR_COUNT = Math.round(
  MICROPHONE_FLOOR_SECONDS / MICROPHONE_ANALYSIS.waveformBarSeconds,
);
const MUTED_OPACITY = 0.45;
const DASHES = [4, 4];

interface MicrophoneWaveformProps {
  /** Decibels above the noise floor for each 50 ms recorded so far. */
  waveformDb: readonly number[];
}

/** The level over time, mirrored about the centre, with the floor and the pass line. */
export function MicrophoneWaveform({
  waveformDb,
}: MicrophoneWaveformProps): React.JSX.Element {
  const {colors} = useTheme();
  const heightPerDb =
    (CENTER_Y - FLOOR_HEIGHT - BAR_WIDTH) /
    Math.max(MIN_SCALE_DB, ...waveformDb);
  const passHeight = FLOOR_HEIGHT + MICROPHONE_PASS_DB * heightPerDb;

  function renderBar(_: unknown, index: number): React.JSX.Element {
    const levelDb = waveformDb.at(index);
    const isPeak = index >= FLOOR_BAR_COUNT && levelDb !== undefined;
    const height =
      levelDb === undefined
        ? 0.1
        : FLOOR_HEIGHT - BAR_WIDTH / 2 + levelDb * heightPerDb;
    const x = `${(100 * (index + 0.5)) / BAR_COUNT}%`;
    return (
      <Line
        key={index}
        x1={x}
        x2={x}
        y1={CENTER_Y - height}
        y2={CENTER_Y + height}
        stroke={isPeak ? colors.accent : colors.neutral}
        strokeOpacity={
          isPeak && levelDb >= MICROPHONE_PASS_DB ? 1 : MUTED_OPACITY
        }
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    );
  }

  const floorProps = {width: '100%', rx: 4, fill: colors.neutralTint};
  const passProps = {x2: '100%', stroke: colors.pass, strokeDasharray: DASHES};
  return (
    <View
      accessible
      role="img"
      aria-label="Microphone waveform, with the room’s noise and the pass line"
      style={styles.waveform}>
      <Svg width="100%" height={HEIGHT}>
        <Rect
          {...floorProps}
          y={CENTER_Y - FLOOR_HEIGHT}
          height={2 * FLOOR_HEIGHT}
        />
        {Array.from({length: BAR_COUNT}, renderBar)}
        {[CENTER_Y - passHeight, CENTER_Y + passHeight].map(y => (
          <Line key={y} {...passProps} y1={y} y2={y} />
        ))}
      </Svg>
      <View style={styles.legend}>
        <LegendItem label="Room noise">
          <Rect
            {...floorProps}
            height={10}
            fill={colors.neutral}
            fillOpacity={MUTED_OPACITY}
          />
        </LegendItem>
        <LegendItem label="Pass line">
          <Line {...passProps} y1={5} y2={5} strokeWidth={1.5} />
        </LegendItem>
      </View>
    </View>
  );
}

interface LegendItemProps {
  label: string;
  children: React.JSX.Element;
}

function LegendItem({label, children}: LegendItemProps): React.JSX.Element {
  return (
    <View style={styles.legendItem}>
      <Svg width={20} height={10}>
        {children}
      </Svg>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {gap: spacing.sm},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
