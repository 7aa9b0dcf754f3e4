import {createDeviceControlsAdapter} from '../deviceControlsAdapter';
import NativeDeviceControls from '../specs/NativeDeviceControls';

jest.mock('../specs/NativeDeviceControls', () => {
  function createEventEmitter() {
    const listeners = new Set();
    const addListener = listener => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    };
    addListener.emit = payload =>
      listeners.forEach(listener => listener(payload));
    return addListener;
  }
  return {
    setFullBrightness: jest.fn(),
    setKeepAwake: jest.fn(),
    getVolumeLevel: jest.fn(),
    setVolumeButtonEventsEnabled: jest.fn(),
    setPowerButtonEventsEnabled: jest.fn(),
    onVolumeButtonPress: createEventEmitter(),
    onPowerButtonPress: createEventEmitter(),
  };
});

beforeEach(() => jest.clearAllMocks());

describe('createDeviceControlsAdapter', () => {
  it('enables no native event source until there is a listener', () => {
    createDeviceControlsAdapter();

    expect(
      NativeDeviceControls.setVolumeButtonEventsEnabled,
    ).not.toHaveBeenCalled();
    expect(
      NativeDeviceControls.setPowerButtonEventsEnabled,
    ).not.toHaveBeenCalled();
  });

  it.each(['setFullBrightness', 'setKeepAwake'])('forwards %s', method => {
    const controls = createDeviceControlsAdapter();
    controls[method](true);
    controls[method](false);

    expect(NativeDeviceControls[method].mock.calls).toEqual([[true], [false]]);
  });

  it('returns the native volume level', async () => {
    NativeDeviceControls.getVolumeLevel.mockResolvedValue(0.6875);

    expect(await createDeviceControlsAdapter().getVolumeLevel()).toBe(0.6875);
  });

  it('reports volume buttons until the listener unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe =
      createDeviceControlsAdapter().subscribeToVolumeButtons(listener);
    NativeDeviceControls.onVolumeButtonPress.emit('volumeDown');
    unsubscribe();
    NativeDeviceControls.onVolumeButtonPress.emit('volumeUp');

    expect(listener.mock.calls).toEqual([['volumeDown']]);
  });

  it.each([
    ['iOS', undefined],
    ['Android', null],
  ])(
    'reports the power button with the empty payload of %s',
    (_platform, payload) => {
      const listener = jest.fn();
      createDeviceControlsAdapter().subscribeToPowerButton(listener);
      NativeDeviceControls.onPowerButtonPress.emit(payload);

      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  describe.each([
    ['subscribeToVolumeButtons', 'setVolumeButtonEventsEnabled'],
    ['subscribeToPowerButton', 'setPowerButtonEventsEnabled'],
  ])('%s', (subscribeMethod, enableMethod) => {
    it('disables the event source when the last listener unsubscribes', () => {
      createDeviceControlsAdapter()[subscribeMethod](jest.fn())();

      expect(NativeDeviceControls[enableMethod].mock.calls).toEqual([
        [true],
        [false],
      ]);
    });

    it('keeps the event source on when another listener unsubscribes twice', () => {
      const controls = createDeviceControlsAdapter();
      const unsubscribe = controls[subscribeMethod](jest.fn());
      controls[subscribeMethod](jest.fn());
      unsubscribe();
      unsubscribe();

      expect(NativeDeviceControls[enableMethod].mock.calls).toEqual([[true]]);
    });
  });
});
