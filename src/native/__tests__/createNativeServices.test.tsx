import {render, screen} from '@testing-library/react-native';
import React from 'react';
import initSqlJs from 'sql.js';
import {App} from '../../../App';
import {createNativeServices} from '../createNativeServices';
import {installSqliteModule} from './installSqliteModule';

// A library that the launch does not need is empty, so any call into it throws.
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-ml-kit/text-recognition', () => ({}));
jest.mock('react-native-audio-api', () => ({}));
jest.mock('react-native-ble-plx', () => ({}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-sensors', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('../specs/NativeDeviceControls', () => ({}));
jest.mock('react-native-biometrics', () => class {});
jest.mock('react-native-fs', () => ({
  LibraryDirectoryPath: '/container/Library',
  CachesDirectoryPath: '/container/Library/Caches',
  TemporaryDirectoryPath: '/container/tmp/',
}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  refresh: async () => ({type: 'none', isConnected: false}),
}));
jest.mock('../specs/NativeStoreBilling', () => ({
  onSubscriptionsChanged: () => ({remove: () => undefined}),
}));

beforeAll(async () => {
  installSqliteModule(new (await initSqlJs()).Database());
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
});

/** Calls `onCall` with the service's name before each call of one of its methods. */
function observeCalls(services, onCall) {
  for (const [serviceName, service] of Object.entries(services)) {
    for (const [methodName, method] of Object.entries(service)) {
      if (typeof method === 'function') {
        service[methodName] = (...parameters) => {
          onCall(serviceName);
          return method(...parameters);
        };
      }
    }
  }
  return services;
}

it('launches the app to Home with no warning', async () => {
  const logWarning = jest.spyOn(console, 'warn');

  render(<App services={createNativeServices()} />);

  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  expect(logWarning).not.toHaveBeenCalled();
});

it('uses only the database and the keychain before Home shows', async () => {
  const usedServiceNames = new Set();
  let isMounted = false;
  const services = observeCalls(createNativeServices(), serviceName => {
    if (!isMounted || !screen.queryByText('New Inspection')) {
      usedServiceNames.add(serviceName);
    }
  });

  render(<App services={services} />);
  isMounted = true;
  await screen.findByText('No inspections yet');

  expect(usedServiceNames).toEqual(new Set(['database', 'secureStorage']));
});
