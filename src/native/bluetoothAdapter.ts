import {BleManager, ScanMode} from 'react-native-ble-plx';
import type {State} from 'react-native-ble-plx';
import type {BluetoothState} from '../domain/sensors/types';
import type {Bluetooth} from '../services/device/bluetooth';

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
      let isScanning = false;

      function countDevice(deviceId: string) {
        if (!deviceIds.has(deviceId) && deviceIds.size < MAX_DEVICE_COUNT) {
          onDeviceCountChange(deviceIds.add(deviceId).size);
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
              (_error, device) =>
                device ? countDevice(device.id) : onScanError(),
            )
          : manager.stopDeviceScan();
        request.catch(onScanError);
      }

      const stateSubscription = manager.onStateChange(state => {
        setScanning(STATES[state] === 'poweredOn');
        onStateChange(STATES[state]);
      }, true);

      return () => {
        stateSubscription.remove();
        setScanning(false);
      };
    },
  };
}
