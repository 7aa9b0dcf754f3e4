import {Platform} from 'react-native';
import * as library from 'react-native-permissions';
import {createPermissionsAdapter} from '../permissionsAdapter';

jest.mock('react-native-permissions', () => ({
  ...require('react-native-permissions/mock'),
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
  checkLocationAccuracy: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const adapter = createPermissionsAdapter();

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', '18.2', 'bluetooth'],
  ['android', 31, 'nearbyDevices'],
  ['android', 30, 'location'],
])('puts Bluetooth on %s %s in the group %s', (os, version, expected) => {
  setPlatform(os, version);
  expect(adapter.getPermissionGroup('bluetooth')).toBe(expected);
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios', '18.2'));

  it.each(['granted', 'denied', 'blocked', 'unavailable'])(
    'passes the camera status %s through',
    async status => {
      library.checkMultiple.mockResolvedValue({
        'ios.permission.CAMERA': status,
      });
      expect(await adapter.checkPermission('camera')).toBe(status);
    },
  );

  it.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('reads %s location accuracy as %s', async (accuracy, expected) => {
    library.checkMultiple.mockResolvedValue({
      'ios.permission.LOCATION_WHEN_IN_USE': 'granted',
    });
    library.checkLocationAccuracy.mockResolvedValue(accuracy);
    expect(await adapter.checkPermission('location')).toBe(expected);
  });

  it('does not read the accuracy before location is granted', async () => {
    library.checkMultiple.mockResolvedValue({
      'ios.permission.LOCATION_WHEN_IN_USE': 'denied',
    });
    library.checkLocationAccuracy.mockRejectedValue(
      new Error("Location permission hasn't been requested first"),
    );
    expect(await adapter.checkPermission('location')).toBe('denied');
  });

  it('reports granted when Bluetooth is allowed but switched off', async () => {
    library.requestMultiple.mockResolvedValue({
      'ios.permission.BLUETOOTH': 'unavailable',
    });
    library.checkMultiple.mockResolvedValue({
      'ios.permission.BLUETOOTH': 'granted',
    });
    expect(await adapter.requestPermission('bluetooth')).toBe('granted');
  });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android', 36));

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('reads fine %s and coarse %s as %s', async (fine, coarse, expected) => {
    library.requestMultiple.mockResolvedValue({[FINE]: fine, [COARSE]: coarse});
    expect(await adapter.requestPermission('location')).toBe(expected);
  });

  it.each([
    [31, [SCAN, CONNECT]],
    [30, [FINE, COARSE]],
  ])('requests Bluetooth on API %i as %p', async (apiLevel, expected) => {
    setPlatform('android', apiLevel);
    library.requestMultiple.mockResolvedValue(
      Object.fromEntries(expected.map(permission => [permission, 'granted'])),
    );
    await adapter.requestPermission('bluetooth');
    expect(library.requestMultiple).toHaveBeenLastCalledWith(expected);
  });

  it('needs both Bluetooth permissions', async () => {
    library.checkMultiple.mockResolvedValue({
      [SCAN]: 'granted',
      [CONNECT]: 'denied',
    });
    expect(await adapter.checkPermission('bluetooth')).toBe('denied');
  });
});
