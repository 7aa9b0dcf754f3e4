import React from 'react';
import {StyleSheet} from 'react-native';
import {GPS} from '../../../../config/sensors';
import {formatTimeLeft} from '../../../../domain/format/formatDate';
import {Card} from '../../../../shared/components/Card';
import {StatTile} from '../../../../shared/components/StatTile';
import {WrappingRow} from '../../../../shared/components/WrappingRow';
import {AccuracyRing} from './AccuracyRing';
import type {GpsSearch} from './useGpsTest';

export function GpsGauges({search}: {search: GpsSearch}): React.JSX.Element {
  const {grade, elapsedMs} = search;
  return (
    <>
      <Card
        accessible
        role="img"
        aria-label="Location accuracy ring"
        style={styles.card}>
        <AccuracyRing {...search} />
      </Card>
      <WrappingRow>
        <StatTile
          label="Accuracy"
          value={
            grade.measurement === null ? 'No fix' : `±${grade.measurement} m`
          }
        />
        <StatTile label="Needed" value={`±${GPS.maxAccuracyMeters} m`} />
        {grade.result === 'pass' ? (
          <StatTile
            label="Found in"
            value={`${(elapsedMs / 1000).toFixed(1)} s`}
          />
        ) : (
          <StatTile
            label="Time left"
            value={formatTimeLeft(GPS.timeoutMs - elapsedMs)}
          />
        )}
      </WrappingRow>
    </>
  );
}

/** The map with an empty countdown ring, for a search that cannot start. */
export function IdleMapCard({search}: {search: GpsSearch}): React.JSX.Element {
  return (
    <Card aria-hidden style={styles.card}>
      <AccuracyRing {...search} status="disabled" elapsedMs={GPS.timeoutMs} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {alignItems: 'center'}});
