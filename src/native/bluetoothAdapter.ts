import {BleErrorCode, BleManager, ScanMode} from 'react-native-ble-plx';
import type {BleError, State} from 'react-native-ble-plx';
import type {BluetoothState} from '../domain/sensors/types';
import type {Bluetooth} from '../services/device/bluetooth';
import {
  isLocationRequiredForBluetooth,
  pollLocationSetting,
} from './locationSetting';

const MAX_DEVICE_COUNT = 99;

const STATES: Record<`${State}`, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'poweredOff',
  PoweredOn: 'poweredOn',
};

export function createBluetoothAdapter(): Bluetooth {
  return {
    startScan({onStateChange, onDeviceCountChange, onScanError}) {
      // Construction prompts for permission on iOS and returns a singleton. It
      // is never destroyed: `destroy` is asynchronous, so an immediate retry
      // would receive the instance that is being destroyed.
      const manager = new BleManager();
      const deviceIds = new Set<string>();
      let radioState: BluetoothState = 'unknown';
      let isLocationEnabled = true;
      let isScanning = false;

      function countDevice(deviceId: string) {
        if (!deviceIds.has(deviceId) && deviceIds.size < MAX_DEVICE_COUNT) {
          onDeviceCountChange(deviceIds.add(deviceId).size);
        }
      }

      function handleScanError(error: BleError | null) {
        if (error?.errorCode === BleErrorCode.LocationServicesDisabled) {
          setLocationEnabled(false);
        } else {
          onScanError();
        }
      }

      function setScanning(shouldScan: boolean) {
        if (shouldScan === isScanning) {
          return;
        }
        isScanning = shouldScan;
        const request = shouldScan
          ? manager.startDeviceScan(
              null,
              {scanMode: ScanMode.LowLatency},
              (error, device) =>
                device ? countDevice(device.id) : handleScanError(error),
            )
          : manager.stopDeviceScan();
        request.catch(onScanError);
      }

      function applyState() {
        const state =
          radioState === 'poweredOn' && !isLocationEnabled
            ? 'locationOff'
            : radioState;
        setScanning(state === 'poweredOn');
        onStateChange(state);
      }

      function setLocationEnabled(isEnabled: boolean) {
        if (isEnabled !== isLocationEnabled) {
          isLocationEnabled = isEnabled;
          applyState();
        }
      }

      const stateSubscription = manager.onStateChange(state => {
        radioState = STATES[state];
        applyState();
      }, true);
      // The library checks the Location setting only when a scan starts.
      const stopPolling = isLocationRequiredForBluetooth()
        ? pollLocationSetting(setLocationEnabled)
        : undefined;

      return () => {
        stopPolling?.();
        stateSubscription.remove();
        setScanning(false);
      };
    },
  };
}
