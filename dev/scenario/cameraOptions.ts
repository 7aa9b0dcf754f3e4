import type {ScenarioOptions} from './options';

export const cameraOptions = {
  camera: {
    label: 'Camera',
    values: [
      'healthy',
      'blurred',
      'emptyList',
      'missingLens',
      'noFlashlight',
      'failsToOpen',
      'inUse',
      'noFrames',
      'photoFails',
    ],
  },
  cameraScene: {
    label: 'Camera points at',
    values: [
      'automatic',
      'boxLabel',
      'simTray',
      'aboutPage',
      'otherAboutPage',
      'healthyBattery',
      'wornBattery',
      'unknownParts',
      'noRepairs',
      'blank',
    ],
  },
  textRecognition: {
    label: 'Text recognition',
    values: ['healthy', 'fails', 'hangs'],
  },
  imagePicker: {
    label: 'Image picker',
    values: ['healthy', 'cancelled', 'fails'],
  },
} as const satisfies ScenarioOptions;
