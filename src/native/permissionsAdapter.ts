import {Platform} from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionGroup,
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/device/permissions';
import {isLocationRequiredForBluetooth} from './locationSetting';

/** The first of these that any library permission has is the result. */
const REFUSAL_PRECEDENCE = ['unavailable', 'blocked', 'denied'] as const;

function getPermissionGroup(name: PermissionName): PermissionGroup {
  if (name !== 'bluetooth' || Platform.OS === 'ios') {
    return name;
  }
  return isLocationRequiredForBluetooth() ? 'location' : 'nearbyDevices';
}

function getLibraryPermissions(name: PermissionName): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return {
      camera: [IOS.CAMERA],
      microphone: [IOS.MICROPHONE],
      location: [IOS.LOCATION_WHEN_IN_USE],
      bluetooth: [IOS.BLUETOOTH],
    }[name];
  }
  // Android 12 and later ignore a request for fine location without coarse.
  const location = [
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ];
  return {
    camera: [ANDROID.CAMERA],
    microphone: [ANDROID.RECORD_AUDIO],
    location,
    bluetooth: isLocationRequiredForBluetooth()
      ? location
      : [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT],
  }[name];
}

async function combineStatuses(
  name: PermissionName,
  statuses: Partial<Record<Permission, LibraryStatus>>,
): Promise<PermissionStatus> {
  const refusal = REFUSAL_PRECEDENCE.find(status =>
    Object.values(statuses).includes(status),
  );
  if (name !== 'location') {
    return refusal ?? 'granted';
  }
  if (refusal) {
    const coarseStatus = statuses[PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
    return coarseStatus === 'granted' ? 'approximate' : refusal;
  }
  const isReduced =
    Platform.OS === 'ios' && (await checkLocationAccuracy()) === 'reduced';
  return isReduced ? 'approximate' : 'granted';
}

async function checkPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  return combineStatuses(
    name,
    await checkMultiple(getLibraryPermissions(name)),
  );
}

export function createPermissionsAdapter(): Permissions {
  return {
    getPermissionGroup,
    checkPermission,
    async requestPermission(name) {
      const statuses = await requestMultiple(getLibraryPermissions(name));
      const status = await combineStatuses(name, statuses);
      // On iOS the request reports `unavailable` when Bluetooth is switched
      // off, whereas the check reads the authorization alone.
      return status === 'unavailable' ? checkPermission(name) : status;
    },
    openSettings: () => openSettings('application'),
  };
}
