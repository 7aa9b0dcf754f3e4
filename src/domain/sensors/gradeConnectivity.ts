import {gradeMissingHardware} from './gradeAcquisition';
import type {BluetoothState, Grade, NetworkState} from './types';

/** What the radios have shown so far. Evidence of a working radio is never lost. */
export interface RadioObservations {
  /** Null before the first report. */
  connectionType: NetworkState['connectionType'] | null;
  hasSeenWifi: boolean;
  hasSeenCellular: boolean;
  cellularGeneration: string | null;
  hasNetworkWaitEnded: boolean;
  bluetoothState: BluetoothState;
  deviceCount: number;
  scanEnd: 'timeout' | 'error' | null;
}

export type RadioEvent =
  | {type: 'networkChanged'; state: NetworkState}
  | {type: 'networkWaitEnded'}
  | {type: 'bluetoothStateChanged'; state: BluetoothState}
  | {type: 'deviceCountChanged'; deviceCount: number}
  | {type: 'scanEnded'; cause: 'timeout' | 'error'}
  | {type: 'retried'};

export type RadioReason =
  | 'working'
  | 'waiting'
  | 'notConnected'
  | 'poweredOff'
  | 'locationOff'
  | 'denied'
  | 'noDevices'
  | 'scanError'
  | 'missing';

export type RadioGrade = Grade<RadioReason>;
export type RadioKey = 'wifi' | 'bluetooth' | 'cellular';

export const RADIO_KEYS: readonly RadioKey[] = [
  'wifi',
  'bluetooth',
  'cellular',
];

export const INITIAL_RADIO_OBSERVATIONS: RadioObservations = {
  connectionType: null,
  hasSeenWifi: false,
  hasSeenCellular: false,
  cellularGeneration: null,
  hasNetworkWaitEnded: false,
  bluetoothState: 'unknown',
  deviceCount: 0,
  scanEnd: null,
};

const WAITING: RadioGrade = {
  result: 'pending',
  reason: 'waiting',
  measurement: null,
};

export function reduceRadioObservations(
  observations: RadioObservations,
  event: RadioEvent,
): RadioObservations {
  switch (event.type) {
    case 'networkChanged': {
      const {connectionType, cellularGeneration} = event.state;
      return {
        ...observations,
        connectionType,
        hasSeenWifi: observations.hasSeenWifi || connectionType === 'wifi',
        hasSeenCellular:
          observations.hasSeenCellular || connectionType === 'cellular',
        cellularGeneration:
          cellularGeneration ?? observations.cellularGeneration,
      };
    }
    case 'networkWaitEnded':
      return {...observations, hasNetworkWaitEnded: true};
    case 'bluetoothStateChanged':
      return {...observations, bluetoothState: event.state};
    case 'deviceCountChanged':
      return {
        ...observations,
        deviceCount: Math.max(observations.deviceCount, event.deviceCount),
      };
    case 'scanEnded':
      return {...observations, scanEnd: event.cause};
    case 'retried':
      return {...observations, hasNetworkWaitEnded: false, scanEnd: null};
  }
}

/** A route that never appears may be a switch, a missing SIM or no coverage. */
function gradeRoute(hasBeenSeen: boolean, hasWaitEnded: boolean): RadioGrade {
  if (hasBeenSeen) {
    return {result: 'pass', reason: 'working', measurement: null};
  }
  return hasWaitEnded
    ? {result: 'skipped', reason: 'notConnected', measurement: null}
    : WAITING;
}

interface BluetoothConditions {
  isPermissionRefused: boolean;
  isRequired: boolean;
}

function gradeBluetooth(
  {bluetoothState, deviceCount, scanEnd}: RadioObservations,
  {isPermissionRefused, isRequired}: BluetoothConditions,
): RadioGrade {
  if (deviceCount > 0) {
    return {result: 'pass', reason: 'working', measurement: deviceCount};
  }
  if (isPermissionRefused || bluetoothState === 'unauthorized') {
    return {result: 'skipped', reason: 'denied', measurement: null};
  }
  if (bluetoothState === 'poweredOff' || bluetoothState === 'locationOff') {
    return {result: 'skipped', reason: bluetoothState, measurement: null};
  }
  if (bluetoothState === 'unsupported') {
    return gradeMissingHardware(isRequired);
  }
  if (scanEnd === null) {
    return WAITING;
  }
  return scanEnd === 'timeout' && bluetoothState === 'poweredOn'
    ? {result: 'warn', reason: 'noDevices', measurement: 0}
    : {result: 'warn', reason: 'scanError', measurement: null};
}

/** Never returns `fail`: no observation separates a dead radio from its surroundings. */
export function gradeConnectivity(
  observations: RadioObservations,
  bluetoothConditions: BluetoothConditions,
): Record<RadioKey, RadioGrade> {
  const {hasSeenWifi, hasSeenCellular, hasNetworkWaitEnded} = observations;
  return {
    wifi: gradeRoute(hasSeenWifi, hasNetworkWaitEnded),
    bluetooth: gradeBluetooth(observations, bluetoothConditions),
    cellular: gradeRoute(hasSeenCellular, hasNetworkWaitEnded),
  };
}
