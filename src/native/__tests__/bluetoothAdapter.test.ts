import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {isLocationEnabledSync} from 'react-native-device-info';

jest.mock('react-native-device-info', () => ({
  isLocationEnabledSync: jest.fn(),
}));

// Only the native module is replaced: the library's JavaScript runs.
const nativeModule = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  createClient: jest.fn(),
  state: jest.fn(),
  startDeviceScan: jest.fn(async () => {}),
  stopDeviceScan: jest.fn(async () => {}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.BlePlx = nativeModule;
const {createBluetoothAdapter} = require('../bluetoothAdapter');

const IOS_DEVICE = {
  id: '6F3A1C52-9B0E-4D7A-8C11-2E5F7A90B3D4',
  name: null,
  rssi: -71,
  mtu: 23,
  isConnectable: true,
};
const ANDROID_DEVICE = {
  id: '4C:87:5D:12:9A:E0',
  name: 'Headphones',
  rssi: -58,
  mtu: 23,
  rawScanRecord: 'AgEaAgoM',
};
const LOCATION_DISABLED_ERROR = JSON.stringify({
  errorCode: 601,
  attErrorCode: null,
  androidErrorCode: null,
  iosErrorCode: null,
  reason: 'Location Services disabled (code 4)',
});
const SCAN_START_ERROR = JSON.stringify({
  errorCode: 600,
  attErrorCode: null,
  androidErrorCode: null,
  iosErrorCode: null,
  reason: 'Scan failed because of an internal error (code 7)',
});

let stopScan = () => {};

async function startScanInState(nativeState) {
  nativeModule.state.mockResolvedValue(nativeState);
  const observer = {
    onStateChange: jest.fn(),
    onDeviceCountChange: jest.fn(),
    onScanError: jest.fn(),
  };
  stopScan = createBluetoothAdapter().startScan(observer);
  await new Promise(setImmediate);
  return observer;
}

function emitDevice(device) {
  DeviceEventEmitter.emit('ScanEvent', [null, device]);
}

afterEach(() => {
  stopScan();
  jest.clearAllMocks();
});

describe('createBluetoothAdapter', () => {
  it('creates no client, which would prompt on iOS, before a scan', () => {
    createBluetoothAdapter();

    expect(nativeModule.createClient).not.toHaveBeenCalled();
  });

  it.each([
    ['Unknown', 'unknown'],
    ['Resetting', 'unknown'],
    ['PoweredOff', 'poweredOff'],
    ['Unauthorized', 'unauthorized'],
    ['Unsupported', 'unsupported'],
  ])('reports %s as %s without scanning', async (nativeState, expected) => {
    const {onStateChange} = await startScanInState(nativeState);

    expect(onStateChange).toHaveBeenCalledWith(expected);
    expect(nativeModule.startDeviceScan).not.toHaveBeenCalled();
  });

  it('scans once when iOS goes from Unknown to PoweredOn', async () => {
    await startScanInState('Unknown');
    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn');
    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn');

    expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(1);
  });

  it('counts each device once', async () => {
    const {onDeviceCountChange} = await startScanInState('PoweredOn');
    [IOS_DEVICE, ANDROID_DEVICE, ANDROID_DEVICE].forEach(emitDevice);

    expect(onDeviceCountChange.mock.calls).toEqual([[1], [2]]);
  });

  it('stops counting at 99 devices', async () => {
    const {onDeviceCountChange} = await startScanInState('PoweredOn');
    for (let index = 0; index < 500; index++) {
      emitDevice({...IOS_DEVICE, id: String(index)});
    }

    expect(onDeviceCountChange).toHaveBeenLastCalledWith(99);
  });

  it('reports a scan error', async () => {
    const {onScanError} = await startScanInState('PoweredOn');
    DeviceEventEmitter.emit('ScanEvent', [SCAN_START_ERROR, null]);

    expect(onScanError).toHaveBeenCalledTimes(1);
  });

  it('stops the native scan when released', async () => {
    await startScanInState('PoweredOn');
    stopScan();

    expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});

describe('on Android 11', () => {
  beforeEach(() => {
    jest.useFakeTimers({doNotFake: ['setImmediate']});
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  });

  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  async function startScanWithLocationOff() {
    isLocationEnabledSync.mockReturnValue(false);
    const observer = await startScanInState('PoweredOn');
    DeviceEventEmitter.emit('ScanEvent', [LOCATION_DISABLED_ERROR, null]);
    return observer;
  }

  it('reports Location off as a state, not a scan error', async () => {
    const {onStateChange, onScanError} = await startScanWithLocationOff();

    expect(onStateChange).toHaveBeenLastCalledWith('locationOff');
    expect(onScanError).not.toHaveBeenCalled();
  });

  it('scans again once Location is turned on', async () => {
    const {onStateChange} = await startScanWithLocationOff();
    isLocationEnabledSync.mockReturnValue(true);
    jest.advanceTimersByTime(2000);

    expect(onStateChange).toHaveBeenLastCalledWith('poweredOn');
    expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(2);
  });

  it('reports that Location was turned off during a scan', async () => {
    const {onStateChange} = await startScanInState('PoweredOn');
    isLocationEnabledSync.mockReturnValue(false);
    jest.advanceTimersByTime(500);

    expect(onStateChange).toHaveBeenLastCalledWith('locationOff');
  });

  it('reports a radio that is off before Location', async () => {
    isLocationEnabledSync.mockReturnValue(false);
    const {onStateChange} = await startScanInState('PoweredOff');
    jest.advanceTimersByTime(500);

    expect(onStateChange).toHaveBeenLastCalledWith('poweredOff');
  });

  it('stops polling the Location setting when released', async () => {
    await startScanWithLocationOff();
    stopScan();

    expect(jest.getTimerCount()).toBe(0);
  });
});
