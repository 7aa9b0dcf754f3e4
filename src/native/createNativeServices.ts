import type {DeviceServices} from '../services/deviceServices';
import {createAudioSessionAdapter} from './audioSessionAdapter';
import {createBillingAdapter} from './billingAdapter';
import {createBiometricsAdapter} from './biometricsAdapter';
import {createBluetoothAdapter} from './bluetoothAdapter';
import {createCameraAdapter} from './cameraAdapter';
import {createDatabaseAdapter} from './databaseAdapter';
import {createDeviceControlsAdapter} from './deviceControlsAdapter';
import {createDeviceInfoAdapter} from './deviceInfoAdapter';
import {createFileSystemAdapter} from './fileSystemAdapter';
import {createHapticsAdapter} from './hapticsAdapter';
import {createImagePickerAdapter} from './imagePickerAdapter';
import {createLocaleAdapter} from './localeAdapter';
import {createLocationProviderAdapter} from './locationProviderAdapter';
import {createMotionSensorsAdapter} from './motionSensorsAdapter';
import {createNetworkAdapter} from './networkAdapter';
import {createPdfRendererAdapter} from './pdfRendererAdapter';
import {createPermissionsAdapter} from './permissionsAdapter';
import {createSecureStorageAdapter} from './secureStorageAdapter';
import {createShareSheetAdapter} from './shareSheetAdapter';
import {createTextRecognizerAdapter} from './textRecognizerAdapter';

/** Creating an adapter touches no hardware. */
export function createNativeServices(): DeviceServices {
  return {
    audio: createAudioSessionAdapter(),
    billing: createBillingAdapter(),
    biometrics: createBiometricsAdapter(),
    bluetooth: createBluetoothAdapter(),
    camera: createCameraAdapter(),
    database: createDatabaseAdapter(),
    deviceControls: createDeviceControlsAdapter(),
    deviceInfo: createDeviceInfoAdapter(),
    fileSystem: createFileSystemAdapter(),
    haptics: createHapticsAdapter(),
    imagePicker: createImagePickerAdapter(),
    locale: createLocaleAdapter(),
    location: createLocationProviderAdapter(),
    motionSensors: createMotionSensorsAdapter(),
    network: createNetworkAdapter(),
    pdfRenderer: createPdfRendererAdapter(),
    permissions: createPermissionsAdapter(),
    secureStorage: createSecureStorageAdapter(),
    shareSheet: createShareSheetAdapter(),
    textRecognizer: createTextRecognizerAdapter(),
  };
}
