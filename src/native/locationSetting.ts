import {Platform} from 'react-native';
import {isLocationEnabledSync} from 'react-native-device-info';

/** Android 12. */
const BLUETOOTH_PERMISSIONS_API_LEVEL = 31;
const LOCATION_POLL_INTERVAL_MS = 500;

/** True where a Bluetooth scan needs the location permission and the Location setting. */
export function isLocationRequiredForBluetooth(): boolean {
  return (
    Platform.OS === 'android' &&
    Number(Platform.Version) < BLUETOOTH_PERMISSIONS_API_LEVEL
  );
}

/**
 * Reports the phone's Location setting repeatedly, and returns the function that
 * stops polling. No linked library has an event for it on Android, where Quick
 * Settings changes it without backgrounding the app.
 */
export function pollLocationSetting(
  listener: (isEnabled: boolean) => void,
): () => void {
  const interval = setInterval(
    () => listener(isLocationEnabledSync()),
    LOCATION_POLL_INTERVAL_MS,
  );
  return () => clearInterval(interval);
}
