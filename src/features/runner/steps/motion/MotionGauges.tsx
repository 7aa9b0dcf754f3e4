import React, {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {chartColors, spacing} from '../../../../config/designTokens';
import type {ThemeColors} from '../../../../config/designTokens';
import {formatTimeLeft} from '../../../../domain/format/formatDate';
import {AppText} from '../../../../shared/components/AppText';
import {Card} from '../../../../shared/components/Card';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {useThemedStyles} from '../../../../shared/theme/useThemedStyles';
import {BubbleLevel} from './BubbleLevel';
import {RotationDial} from './RotationDial';
import type {MotionTest} from './useMotionTest';

const AXES = ['x', 'y', 'z'] as const;

/** Subscribes to the readout, so that its updates re-render this card alone. */
export function MotionGauges({test}: {test: MotionTest}): React.JSX.Element {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {readout, grades, phaseName} = test;
  const {magnitudeG, rotationSpansDeg, remainingMs} = useSyncExternalStore(
    readout.subscribe,
    readout.getState,
  );
  const result = grades.accelerometer?.result;
  return (
    <Card>
      <View style={styles.row}>
        <BubbleLevel
          tiltG={test.tiltG}
          color={
            result === 'pass' || result === 'fail'
              ? chartColors[result]
              : colors.accent
          }
        />
        <View accessible style={styles.reading}>
          <AppText
            variant="verdict"
            color={magnitudeG === null ? 'secondaryText' : 'text'}
            style={styles.figures}>
            {`${magnitudeG?.toFixed(2) ?? '–'} g`}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCentered>
            {'at rest\n0.9 to 1.1 passes'}
          </AppText>
          {phaseName !== 'finished' && (
            <AppText variant="value" color="accent" style={styles.timeLeft}>
              {`${formatTimeLeft(remainingMs)} left`}
            </AppText>
          )}
        </View>
      </View>
      {grades.gyroscope?.reason !== 'missing' && (
        <View style={[styles.row, styles.dials]}>
          {AXES.map(axis => (
            <RotationDial
              key={axis}
              axis={axis}
              spanDeg={rotationSpansDeg[axis]}
              hasPassed={
                phaseName === 'finished' && grades.gyroscope?.result === 'pass'
              }
              rotationDeg={test.rotationDeg}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-around',
      gap: spacing.sm,
    },
    reading: {flexGrow: 1, flexBasis: 104, alignItems: 'center'},
    figures: {fontVariant: ['tabular-nums']},
    timeLeft: {marginTop: spacing.sm},
    dials: {
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
}
