import type {SqlJsStatic} from 'sql.js';
import type {DeviceServices} from '../../src/services/deviceServices';
import type {ScenarioStore} from '../scenario/scenario';
import {createFakeAudioSession} from './fakeAudioSession';
import {createFakeBilling} from './fakeBilling';
import {createFakeBiometrics} from './fakeBiometrics';
import {createFakeBluetooth} from './fakeBluetooth';
import {createFakeCamera} from './fakeCamera';
import {createFakeDatabase} from './fakeDatabase';
import {createFakeDeviceControls} from './fakeDeviceControls';
import {createFakeDeviceInfo} from './fakeDeviceInfo';
import {createFakeFileSystem} from './fakeFileSystem';
import {createFakeHaptics} from './fakeHaptics';
import {createFakeImagePicker} from './fakeImagePicker';
import {createFakeLocale} from './fakeLocale';
import {createFakeLocationProvider} from './fakeLocationProvider';
import {createFakeMotionSensors} from './fakeMotionSensors';
import {createFakeNetwork} from './fakeNetwork';
import {createFakePdfRenderer} from './fakePdfRenderer';
import {createFakePermissions} from './fakePermissions';
import {createFakeSecureStorage} from './fakeSecureStorage';
import {createFakeShareSheet} from './fakeShareSheet';
import {createFakeTextRecognizer} from './fakeTextRecognizer';
import type {FakeDisk} from './fakeDisk';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The fakes that run in both Jest and the browser. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- The inferred type keeps each fake's test controls.
export function createFakeServices(
  scenarioStore: ScenarioStore,
  disk: FakeDisk,
  sqlJs: SqlJsStatic,
) {
  const fileSystem = createFakeFileSystem(scenarioStore, disk);
  return {
    audio: createFakeAudioSession(scenarioStore),
    billing: createFakeBilling(scenarioStore),
    biometrics: createFakeBiometrics(scenarioStore),
    bluetooth: createFakeBluetooth(scenarioStore),
    camera: createFakeCamera(scenarioStore, fileSystem),
    database: createFakeDatabase(scenarioStore, disk, sqlJs),
    deviceControls: createFakeDeviceControls(scenarioStore),
    deviceInfo: createFakeDeviceInfo(scenarioStore),
    fileSystem,
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(scenarioStore, fileSystem),
    locale: createFakeLocale(scenarioStore),
    location: createFakeLocationProvider(scenarioStore),
    motionSensors: createFakeMotionSensors(scenarioStore),
    network: createFakeNetwork(scenarioStore),
    pdfRenderer: createFakePdfRenderer(scenarioStore, fileSystem),
    permissions: createFakePermissions(scenarioStore),
    secureStorage: createFakeSecureStorage(scenarioStore, disk),
    shareSheet: createFakeShareSheet(scenarioStore, fileSystem),
    textRecognizer: createFakeTextRecognizer(scenarioStore, fileSystem),
  } satisfies DeviceServices;
}
