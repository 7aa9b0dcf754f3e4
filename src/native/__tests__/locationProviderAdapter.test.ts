import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {isLocationEnabledSync} from 'react-native-device-info';
import {createLocationProviderAdapter} from '../locationProviderAdapter';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

jest.mock('react-native-device-info', () => ({
  isLocationEnabledSync: jest.fn(),
}));

const IOS_POSITION = {
  mocked: false,
  coords: {
    latitude: 51.5007,
    longitude: -0.1246,
    altitude: 12.4,
    accuracy: 4.748,
    altitudeAccuracy: 3.2,
    heading: -1,
    speed: -1,
  },
  timestamp: 1_799_000_000_123.456,
};

const ANDROID_POSITION = {
  coords: {
    latitude: 51.5007,
    longitude: -0.1246,
    altitude: 58.1,
    accuracy: 13.936,
    heading: 0,
    speed: 0,
  },
  timestamp: 1_799_000_000_000,
  extras: {satellites: 9, maxCn0: 38, meanCn0: 27},
  mocked: true,
};

function startWatching() {
  const observer = {onFix: jest.fn(), onDisabled: jest.fn()};
  const stop = createLocationProviderAdapter().watchFixes(observer);
  const [emitPosition, emitError, options] =
    Geolocation.watchPosition.mock.lastCall;
  return {...observer, stop, emitPosition, emitError, options};
}

function buildError(code, message) {
  return {
    code,
    message,
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
  };
}

describe('createLocationProviderAdapter', () => {
  it.each([
    ['iOS', IOS_POSITION, 4.748, false],
    ['Android', ANDROID_POSITION, 13.936, true],
  ])(
    'converts an %s position without its coordinates',
    (_platform, position, accuracyMeters, isMocked) => {
      const {emitPosition, onFix} = startWatching();
      emitPosition(position);

      expect(onFix).toHaveBeenCalledWith({
        accuracyMeters,
        timestampMs: position.timestamp,
        isMocked,
      });
    },
  );

  it('requests every high-accuracy update', () => {
    expect(startWatching().options).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
  });

  it('never lets the library request a permission', () => {
    startWatching();

    expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
      expect.objectContaining({skipPermissionRequests: true}),
    );
  });

  it.each([
    ['iOS', buildError(1, 'User denied access to location services.')],
    ['Android', buildError(2, 'No location provider available.')],
  ])('reports that Location is off on %s', (_platform, error) => {
    const {emitError, onDisabled} = startWatching();
    emitError(error);

    expect(onDisabled).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['iOS', buildError(2, 'Unable to retrieve location.')],
    ['Android', buildError(3, 'Provider gps is temporarily unavailable.')],
  ])('keeps watching after a transient %s error', (_platform, error) => {
    const {emitError, onDisabled} = startWatching();
    emitError(error);

    expect(onDisabled).not.toHaveBeenCalled();
  });

  it('clears the watch when stopped', () => {
    startWatching().stop();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });
});

describe('during a watch on Android', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'android');
    isLocationEnabledSync.mockReturnValue(true);
  });

  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it('keeps watching while Location is on', () => {
    const {onDisabled} = startWatching();
    jest.advanceTimersByTime(30_000);

    expect(onDisabled).not.toHaveBeenCalled();
  });

  it('reports that Location was turned off, although the library emits no error', () => {
    const {onDisabled} = startWatching();
    jest.advanceTimersByTime(5000);
    isLocationEnabledSync.mockReturnValue(false);
    jest.advanceTimersByTime(500);

    expect(onDisabled).toHaveBeenCalledTimes(1);
  });

  it('stops polling the Location setting when stopped', () => {
    startWatching().stop();

    expect(jest.getTimerCount()).toBe(0);
  });
});
