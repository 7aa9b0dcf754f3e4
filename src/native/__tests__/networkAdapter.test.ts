import {DeviceEventEmitter, NativeModules} from 'react-native';

// Only the native module is replaced: the library's JavaScript runs.
const mockGetCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: mockGetCurrentState,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const {createNetworkAdapter} = require('../networkAdapter');

const IOS_WIFI = {
  type: 'wifi',
  isConnected: true,
  details: {
    isConnectionExpensive: false,
    ipAddress: '192.168.1.23',
    subnet: '255.255.255.0',
  },
};
const IOS_CELLULAR = {
  type: 'cellular',
  isConnected: true,
  details: {
    isConnectionExpensive: true,
    cellularGeneration: '5g',
    carrier: '--',
  },
};
const IOS_NONE = {type: 'none', isConnected: false, details: null};

function buildAndroidState(type, isConnected, details = {}) {
  return {
    type,
    isConnected,
    isInternetReachable: isConnected,
    isWifiEnabled: type === 'wifi',
    details: {isConnectionExpensive: type !== 'wifi', ...details},
  };
}

async function subscribeInState(nativeState) {
  mockGetCurrentState.mockResolvedValue(nativeState);
  const listener = jest.fn();
  const unsubscribe = createNetworkAdapter().subscribe(listener);
  await new Promise(setImmediate);
  return {listener, unsubscribe};
}

describe('createNetworkAdapter', () => {
  it.each([
    ['iOS Wi-Fi', IOS_WIFI, 'wifi', null],
    ['iOS 5G', IOS_CELLULAR, 'cellular', '5G'],
    ['iOS offline', IOS_NONE, 'none', null],
    [
      'Android Wi-Fi',
      buildAndroidState('wifi', true, {strength: 99, frequency: 5180}),
      'wifi',
      null,
    ],
    [
      'Android 4G',
      buildAndroidState('cellular', true, {cellularGeneration: '4g'}),
      'cellular',
      '4G',
    ],
    [
      'Android unknown generation',
      buildAndroidState('cellular', true),
      'cellular',
      null,
    ],
    ['Android VPN', buildAndroidState('vpn', true), 'other', null],
    ['Android offline', buildAndroidState('none', false), 'none', null],
  ])(
    'converts the %s state',
    async (_name, nativeState, connectionType, cellularGeneration) => {
      const {listener, unsubscribe} = await subscribeInState(nativeState);
      unsubscribe();

      expect(listener).toHaveBeenLastCalledWith({
        connectionType,
        cellularGeneration,
      });
    },
  );

  it('reports a change of route', async () => {
    const {listener, unsubscribe} = await subscribeInState(IOS_WIFI);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', IOS_CELLULAR);
    unsubscribe();

    expect(listener.mock.lastCall[0].connectionType).toBe('cellular');
  });

  it('reports nothing after unsubscription', async () => {
    const {listener, unsubscribe} = await subscribeInState(IOS_WIFI);
    unsubscribe();
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', IOS_CELLULAR);

    expect(listener.mock.lastCall[0].connectionType).toBe('wifi');
  });

  it('sends no reachability request on iOS', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue({status: 204});
    (await subscribeInState(IOS_WIFI)).unsubscribe();

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('answers isConnected from the current state, not the cached one', async () => {
    const network = createNetworkAdapter();
    mockGetCurrentState.mockResolvedValue(IOS_WIFI);
    await network.isConnected();
    mockGetCurrentState.mockResolvedValue(IOS_NONE);

    expect(await network.isConnected()).toBe(false);
  });
});
