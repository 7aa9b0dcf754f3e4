import React from 'react';
import {GPS} from '../../../../config/sensors';
import type {LocationReason} from '../../../../domain/sensors/gradeLocation';
import {Notice} from '../../../../shared/components/Notice';
import {PermissionPrompt} from '../../../../shared/components/PermissionPrompt';
import {usePermission} from '../../../../shared/hooks/usePermission';
import {useServices} from '../../../../shared/providers/ServicesProvider';
import {StepFrame} from '../../StepFrame';
import {createSensorProposal} from '../sensors/createSensorProposal';
import {GpsGauges, IdleMapCard} from './GpsGauges';
import {LOCATION_SETTINGS_PATHS, LocationOffCard} from './LocationOffCard';
import {useGpsTest} from './useGpsTest';

const DETAILS: Record<LocationReason, string> = {
  accurate: 'The phone got a fresh, accurate location fix.',
  inaccurate: `No location fix was accurate to ${GPS.maxAccuracyMeters} m, which is common indoors.`,
  noFix: `No location fix arrived in ${GPS.timeoutMs / 1000} seconds, which is common indoors.`,
  cached:
    'The phone gave only an old, stored location. That happens indoors, or when its clock is wrong.',
  mocked:
    'An app is simulating this phone’s location, so the fix does not count.',
};

export function GpsStep(): React.JSX.Element {
  const {deviceInfo} = useServices();
  const permission = usePermission('location');
  const hasPrecisePermission = permission.state === 'granted';
  const search = useGpsTest(hasPrecisePermission);
  const {status, grade} = search;
  const proposal =
    status === 'finished'
      ? createSensorProposal([grade], {
          detail: DETAILS[grade.reason],
          measurement: grade.measurement,
          unit: 'm',
        })
      : null;
  const needsPermission =
    !hasPrecisePermission && permission.state !== 'checking' && !proposal;

  function renderContent(): React.JSX.Element {
    if (!hasPrecisePermission && !proposal) {
      // iOS reports Location Services being off as a denied authorization.
      const mayBeDisabled =
        deviceInfo.platform === 'ios' && permission.state === 'blocked';
      return (
        <>
          <PermissionPrompt
            permission={permission}
            reason="The test checks how accurately the phone finds itself."
          />
          {mayBeDisabled && (
            <Notice
              message={`No Location row there? Turn on ${LOCATION_SETTINGS_PATHS.ios.join(' › ')} first.`}
            />
          )}
          {needsPermission && <IdleMapCard search={search} />}
        </>
      );
    }
    return status === 'disabled' ? (
      <>
        <LocationOffCard />
        <IdleMapCard search={search} />
      </>
    ) : (
      <GpsGauges search={search} />
    );
  }

  return (
    <StepFrame
      title={grade.result === 'pass' ? 'Location found' : 'Get a location fix'}
      instruction="It is quickest by a window or outside. Your location is never stored."
      proposal={proposal}
      isBlocked={needsPermission || status === 'disabled'}>
      {renderContent()}
    </StepFrame>
  );
}
