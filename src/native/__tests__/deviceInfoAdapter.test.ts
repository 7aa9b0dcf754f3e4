import {getPowerStateSync} from 'react-native-device-info';
import {createDeviceInfoAdapter} from '../deviceInfoAdapter';

jest.mock('react-native-device-info', () => ({
  getManufacturerSync: () => 'Apple',
  getModel: () => 'iPhone 13 Pro',
  getDeviceId: () => 'iPhone14,2',
  getSystemVersion: () => '18.2',
  getTotalDiskCapacitySync: () => 127870980096,
  getPowerStateSync: jest.fn(),
}));

jest.useFakeTimers();

function subscribeWithState(batteryState) {
  getPowerStateSync.mockReturnValue({
    batteryLevel: 0.5,
    batteryState,
    lowPowerMode: false,
  });
  const listener = jest.fn();
  return {
    listener,
    unsubscribe: createDeviceInfoAdapter().subscribeToCharging(listener),
  };
}

describe('createDeviceInfoAdapter', () => {
  afterEach(() => jest.clearAllTimers());

  it('reports the identity of the phone', () => {
    expect(createDeviceInfoAdapter().getPhoneIdentity()).toEqual({
      platform: 'ios',
      manufacturer: 'Apple',
      model: 'iPhone 13 Pro',
      modelId: 'iPhone14,2',
      systemVersion: '18.2',
      diskCapacityBytes: 127870980096,
    });
  });

  it.each([
    ['charging', true],
    ['full', true],
    ['unplugged', false],
    ['unknown', false],
  ])('reports battery state %s as charging = %s', (batteryState, expected) => {
    expect(subscribeWithState(batteryState).listener).toHaveBeenCalledWith(
      expected,
    );
  });

  it('reports a cable that is connected later', () => {
    const {listener} = subscribeWithState('unplugged');
    getPowerStateSync.mockReturnValue({batteryState: 'charging'});
    jest.advanceTimersByTime(1000);
    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('stops polling when unsubscribed', () => {
    const {listener, unsubscribe} = subscribeWithState('unplugged');
    unsubscribe();
    jest.advanceTimersByTime(1000);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
