import React, {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Line} from 'react-native-svg';
import {SPEAKER_BAND_COUNT, SPEAKER_PASS_DB} from '../../config/audio';
import {motion, spacing} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';
import {useTheme} from '../providers/ThemeProvider';
import {useThemedStyles} from '../theme/useThemedStyles';
import {AppText} from './AppText';

const PLOT_HEIGHT = 168;
const MIN_BAR_HEIGHT = 4;
const MIN_SCALE_DB = 45;
const BELOW_PASS_OPACITY = 0.45;

interface SpeakerChartProps {
  /** Decibels above the noise floor, lowest band first. Later bands may be absent. */
  bandLevelsDb: readonly number[];
}

/** The speaker's level in each band from 200 Hz to 8 kHz, with the pass line. */
export function SpeakerChart({
  bandLevelsDb,
}: SpeakerChartProps): React.JSX.Element {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const heightPerDb = PLOT_HEIGHT / Math.max(MIN_SCALE_DB, ...bandLevelsDb);
  const passLineTop = PLOT_HEIGHT - SPEAKER_PASS_DB * heightPerDb;
  const passingCount = bandLevelsDb.filter(
    levelDb => levelDb >= SPEAKER_PASS_DB,
  ).length;

  return (
    <View
      accessible
      role="img"
      aria-label={`Speaker chart, 200 hertz to 8 kilohertz: ${passingCount} of ${bandLevelsDb.length} bands reach the pass line`}
      style={styles.chart}>
      <View style={[styles.labelColumn, {height: passLineTop}]}>
        <AppText variant="pill" color="secondaryText">
          Pass
        </AppText>
      </View>
      <View style={styles.plotColumn}>
        <View style={styles.plot}>
          {Array.from({length: SPEAKER_BAND_COUNT}, (_, index) => (
            <Bar
              key={index}
              levelDb={bandLevelsDb.at(index)}
              heightPerDb={heightPerDb}
            />
          ))}
        </View>
        <View style={styles.axis}>
          <AxisLabel text="200 Hz" />
          <View style={styles.lowAxisGap} />
          <AxisLabel text="1 kHz" />
          <View style={styles.highAxisGap} />
          <AxisLabel text="8 kHz" />
        </View>
      </View>
      <View style={[styles.passLine, {top: passLineTop - 1}]}>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.text}
            strokeOpacity={0.55}
            strokeDasharray={[4, 4]}
          />
        </Svg>
      </View>
    </View>
  );
}

function AxisLabel({text}: {text: string}): React.JSX.Element {
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={1.4}>
      {text}
    </AppText>
  );
}

interface BarProps {
  levelDb: number | undefined;
  heightPerDb: number;
}

function Bar({levelDb, heightPerDb}: BarProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const targetHeight = Math.max((levelDb ?? 0) * heightPerDb, MIN_BAR_HEIGHT);
  const height = useSharedValue(targetHeight);
  useEffect(() => {
    height.set(
      withTiming(targetHeight, {duration: motion.transitionDurationMs}),
    );
  }, [height, targetHeight]);
  const animatedStyle = useAnimatedStyle(() => ({height: height.value}));
  return (
    <Animated.View
      style={[
        styles.bar,
        levelDb === undefined
          ? styles.unmeasuredBar
          : levelDb < SPEAKER_PASS_DB && styles.belowPassBar,
        animatedStyle,
      ]}
    />
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    chart: {flexDirection: 'row', gap: spacing.sm},
    labelColumn: {justifyContent: 'flex-end', paddingBottom: 2},
    plotColumn: {flex: 1, gap: spacing.sm},
    plot: {
      height: PLOT_HEIGHT,
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.xs,
    },
    bar: {flex: 1, borderRadius: 4, backgroundColor: colors.accent},
    belowPassBar: {opacity: BELOW_PASS_OPACITY},
    unmeasuredBar: {backgroundColor: colors.border},
    passLine: {position: 'absolute', left: 0, right: 0},
    axis: {flexDirection: 'row'},
    // On the logarithmic axis, 1 kHz lies left of the centre.
    lowAxisGap: {flex: 2},
    highAxisGap: {flex: 3},
  });
}
