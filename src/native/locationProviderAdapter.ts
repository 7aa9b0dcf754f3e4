import Geolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {LocationProvider} from '../services/device/locationProvider';
import {pollLocationSetting} from './locationSetting';

/** Both platforms send `mocked`, which the library's type omits. */
type Position = GeolocationResponse & {mocked?: boolean};

const PERMISSION_DENIED_CODE = 1;
const ANDROID_LOCATION_OFF_MESSAGE = 'No location provider available.';

/** Any other error is transient: the platform keeps searching. */
function isLocationDisabled({code, message}: GeolocationError): boolean {
  return (
    code === PERMISSION_DENIED_CODE || message === ANDROID_LOCATION_OFF_MESSAGE
  );
}

export function createLocationProviderAdapter(): LocationProvider {
  return {
    watchFixes({onFix, onDisabled}) {
      Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        authorizationLevel: 'whenInUse',
        locationProvider: 'android',
        enableBackgroundLocationUpdates: false,
      });
      const watchId = Geolocation.watchPosition(
        (position: Position) =>
          onFix({
            accuracyMeters: position.coords.accuracy,
            timestampMs: position.timestamp,
            isMocked: position.mocked === true,
          }),
        error => {
          if (isLocationDisabled(error)) {
            onDisabled();
          }
        },
        {enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0},
      );
      // On Android the library checks the Location setting only when a watch starts.
      const stopPolling =
        Platform.OS === 'android'
          ? pollLocationSetting(isEnabled => {
              if (!isEnabled) {
                onDisabled();
              }
            })
          : undefined;
      return () => {
        stopPolling?.();
        Geolocation.clearWatch(watchId);
      };
    },
  };
}
