import {Platform} from 'react-native';
import {
  getDeviceId,
  getManufacturerSync,
  getModel,
  getPowerStateSync,
  getSystemVersion,
  getTotalDiskCapacitySync,
  getVersion,
} from 'react-native-device-info';
import type {DeviceInfo} from '../services/device/deviceInfo';

const POWER_STATE_POLL_INTERVAL_MS = 500;

export function createDeviceInfoAdapter(): DeviceInfo {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    platform,
    getPhoneIdentity() {
      return {
        platform,
        manufacturer: getManufacturerSync(),
        model: getModel(),
        modelId: getDeviceId(),
        systemVersion: getSystemVersion(),
        diskCapacityBytes: getTotalDiskCapacitySync(),
      };
    },
    getAppVersion: () => getVersion(),
    subscribeToCharging(listener) {
      // `isBatteryCharging` is false for a full battery on a working cable.
      function reportState(): void {
        const {batteryState} = getPowerStateSync();
        listener(batteryState === 'charging' || batteryState === 'full');
      }
      reportState();
      const timer = setInterval(reportState, POWER_STATE_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
