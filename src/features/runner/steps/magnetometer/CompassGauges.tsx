import Compass from 'lucide-react-native/icons/compass';
import React, {useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import {chartColors, spacing} from '../../../../config/designTokens';
import {MAGNETOMETER} from '../../../../config/sensors';
import {formatTimeLeft} from '../../../../domain/format/formatDate';
import {AppText} from '../../../../shared/components/AppText';
import {Card} from '../../../../shared/components/Card';
import {StatTile} from '../../../../shared/components/StatTile';
import {WrappingRow} from '../../../../shared/components/WrappingRow';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {useGaugeSize} from '../sensors/useGaugeSize';
import {CompassDial, DIAL_SIZE} from './CompassDial';
import type {MagnetometerTest} from './useMagnetometerTest';

const COMPACT_DIAL_SIZE = 150;

/** Subscribes to the readout, so that its updates re-render these cards alone. */
export function CompassGauges({
  grade,
  readout,
}: MagnetometerTest): React.JSX.Element {
  const {colors} = useTheme();
  const {progressDeg, fieldMicrotesla, remainingMs} = useSyncExternalStore(
    readout.subscribe,
    readout.getState,
  );
  const dialSize = useGaugeSize(DIAL_SIZE, COMPACT_DIAL_SIZE);
  const isCompact = dialSize < DIAL_SIZE;
  const angleDeg = grade ? grade.measurement : Math.floor(progressDeg);
  const threshold = `${MAGNETOMETER.minHeadingSpanDeg}°`;
  const isOverThreshold = (angleDeg ?? 0) > MAGNETOMETER.minHeadingSpanDeg;

  function getCaption(): string {
    if (angleDeg === null) {
      return 'No heading';
    }
    if (!isOverThreshold) {
      return isCompact ? `of ${threshold}` : `of ${threshold} needed`;
    }
    return grade ? 'turned' : 'Keep turning';
  }

  return (
    <>
      <Card style={isCompact && styles.compactCard}>
        <CompassDial
          size={dialSize}
          angleDeg={angleDeg ?? 0}
          color={
            grade
              ? chartColors[angleDeg === null ? 'neutral' : 'pass']
              : colors.accent
          }>
          {angleDeg === null ? (
            <Compass
              color={colors.secondaryText}
              size={isCompact ? 36 : 56}
              strokeWidth={1.5}
            />
          ) : (
            <AppText
              variant={
                isCompact ? 'title' : 'reading'
              }>{`${angleDeg}°`}</AppText>
          )}
          <AppText variant="caption" color="secondaryText" isCentered>
            {getCaption()}
          </AppText>
        </CompassDial>
      </Card>
      {angleDeg !== null && (
        <WrappingRow>
          <StatTile
            label="Horizontal field"
            value={`${fieldMicrotesla?.toFixed(0) ?? '–'} µT`}
          />
          {grade ? (
            <StatTile label="Needed" value={`Over ${threshold}`} />
          ) : (
            <StatTile label="Time left" value={formatTimeLeft(remainingMs)} />
          )}
        </WrappingRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({compactCard: {paddingVertical: spacing.md}});
