import {useEffect, useReducer} from 'react';
import {CONNECTIVITY} from '../../../../config/sensors';
import {
  gradeConnectivity,
  INITIAL_RADIO_OBSERVATIONS,
  reduceRadioObservations,
} from '../../../../domain/sensors/gradeConnectivity';
import type {
  RadioEvent,
  RadioGrade,
  RadioKey,
  RadioObservations,
} from '../../../../domain/sensors/gradeConnectivity';
import {useIsScreenActive} from '../../../../shared/hooks/useIsScreenActive';
import type {Permission} from '../../../../shared/hooks/usePermission';
import {useServices} from '../../../../shared/providers/ServicesProvider';
import {useStepAttempt} from '../../stepContext';

export interface ConnectivityTest {
  observations: RadioObservations;
  grades: Record<RadioKey, RadioGrade>;
  dispatch(event: RadioEvent): void;
}

/**
 * A radio that is off stays observed after its timeout, so that turning it on
 * updates the result. Each attempt restarts the scan and both timeouts.
 */
export function useConnectivityTest(permission: Permission): ConnectivityTest {
  const {network, bluetooth, deviceInfo} = useServices();
  const {attemptCount} = useStepAttempt();
  const isActive = useIsScreenActive();
  const [observations, dispatch] = useReducer(
    reduceRadioObservations,
    INITIAL_RADIO_OBSERVATIONS,
  );
  const grades = gradeConnectivity(observations, {
    isPermissionRefused:
      !permission.isGranted &&
      permission.state !== 'checking' &&
      permission.state !== 'notAsked',
    isRequired: deviceInfo.platform === 'ios',
  });
  const {connectionType, bluetoothState, scanEnd} = observations;

  const isObservingNetwork =
    isActive && !(observations.hasSeenWifi && observations.hasSeenCellular);
  useEffect(() => {
    if (isObservingNetwork) {
      return network.subscribe(state =>
        dispatch({type: 'networkChanged', state}),
      );
    }
  }, [attemptCount, isObservingNetwork, network]);

  const isRoutePending =
    grades.wifi.result === 'pending' || grades.cellular.result === 'pending';
  const isAwaitingRoute = isActive && isRoutePending;
  useEffect(() => {
    if (isAwaitingRoute) {
      const timeout = setTimeout(
        () => dispatch({type: 'networkWaitEnded'}),
        CONNECTIVITY.networkTimeoutMs,
      );
      return () => clearTimeout(timeout);
    }
  }, [attemptCount, connectionType, isAwaitingRoute]);

  // After its first device, the scan keeps counting only while a route is pending.
  const isScanning =
    isActive &&
    permission.isGranted &&
    scanEnd === null &&
    (grades.bluetooth.result !== 'pass' || isRoutePending);
  useEffect(() => {
    if (isScanning) {
      return bluetooth.startScan({
        onStateChange: state =>
          dispatch({type: 'bluetoothStateChanged', state}),
        onDeviceCountChange: deviceCount =>
          dispatch({type: 'deviceCountChanged', deviceCount}),
        onScanError: () => dispatch({type: 'scanEnded', cause: 'error'}),
      });
    }
  }, [attemptCount, bluetooth, isScanning]);

  const isScanTimed =
    isScanning &&
    bluetoothState !== 'poweredOff' &&
    bluetoothState !== 'locationOff';
  useEffect(() => {
    if (isScanTimed) {
      const timeout = setTimeout(
        () => dispatch({type: 'scanEnded', cause: 'timeout'}),
        CONNECTIVITY.bluetoothScanTimeoutMs,
      );
      return () => clearTimeout(timeout);
    }
  }, [attemptCount, isScanTimed]);

  return {observations, grades, dispatch};
}
