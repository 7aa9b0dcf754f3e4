import type {PhoneFamily} from '../../../domain/inspection/types';
import {
  BiometricsScene,
  CompassScene,
  GpsScene,
  MotionScene,
} from './scenes/sensorScenes';
import type {TestGuide} from './testGuide';

/** Every iPhone and Pixel has a gyroscope, a compass and biometrics, so a missing one is a fault. */
const FAMILIES_WITH_OPTIONAL_SENSORS: PhoneFamily[] = [
  'samsung',
  'otherAndroid',
];

export const motionSensorsGuide: TestGuide = {
  question: 'Does the phone feel it when you turn it?',
  instructions: {
    iphone: [
      'Turn off **Rotation Lock** in Control Centre.',
      'Open a photo and turn the phone on its side. It should **rotate** (accelerometer).',
      'In **Camera › Pano**, start a shot and turn. The **arrow** should follow (gyroscope).',
    ],
    android: [
      'Turn on **Auto-rotate** in Quick Settings.',
      'Open a photo and turn the phone on its side. It should **rotate** (accelerometer).',
      'In **Camera**, find **Panorama** among the modes, start a shot and turn. The **guide** should follow (gyroscope).',
    ],
  },
  faultSigns: 'the picture never rotates, or the panorama guide does not move.',
  Scene: MotionScene,
  healthyCaption: 'Rotates',
  faultyCaption: 'Stuck',
  componentKeys: ['accelerometer', 'gyroscope'],
  alternativeAnswers: [
    {
      label: 'It rotates; no Panorama mode',
      result: 'skipped',
      families: FAMILIES_WITH_OPTIONAL_SENSORS,
      observation: {
        detail: 'The screen rotates. There was no way to try the gyroscope.',
        components: [
          {key: 'accelerometer', result: 'pass', measurement: null, unit: null},
          {key: 'gyroscope', result: 'skipped', measurement: null, unit: null},
        ],
      },
    },
  ],
};

export const magnetometerGuide: TestGuide = {
  question: 'Does the compass follow you?',
  instructions: {
    iphone: [
      'Take off any **magnetic case** and step away from metal.',
      'Open **Compass** and hold the phone flat.',
      'Make a **half turn**. The heading should change by about 180°.',
    ],
    android: [
      'Take off any **magnetic case** and step away from metal.',
      'With **Location** on, open **Google Maps**, tap the location button and hold the phone flat.',
      'Make a **half turn**. The **blue beam** should swing round with you.',
    ],
  },
  faultSigns: 'the direction stays fixed or spins while you stand still.',
  Scene: CompassScene,
  healthyCaption: 'Turns with you',
  faultyCaption: 'Stuck',
  alternativeAnswers: [
    {
      label: 'This model has no compass',
      result: 'unsupported',
      families: FAMILIES_WITH_OPTIONAL_SENSORS,
      observation: {detail: 'This phone has no compass.'},
    },
  ],
};

export const gpsGuide: TestGuide = {
  question: 'Does the map find where you are?',
  instructions: {
    iphone: [
      'Turn on **Settings › Privacy & Security › Location Services**.',
      'By a window or outside, open **Maps**, tap the location arrow and allow **precise** location.',
      'Within **30 seconds** the blue dot should settle on your street.',
    ],
    android: [
      'Turn on **Location** in Quick Settings.',
      'By a window or outside, open **Google Maps**, tap the location button and allow **precise** location.',
      'Within **30 seconds** the blue dot should settle on your street.',
    ],
  },
  faultSigns: 'the dot stays grey or far from you outdoors.',
  Scene: GpsScene,
  healthyCaption: 'On the spot',
  faultyCaption: 'Lost',
  alternativeAnswers: [
    {
      label: 'No position, but we are indoors',
      result: 'warn',
      observation: {isInconclusive: true, detail: 'No location fix indoors.'},
    },
  ],
};

export const biometricsGuide: TestGuide = {
  question: 'Does face or fingerprint unlock work?',
  instructions: {
    iphone: [
      'Lock the phone. Have its owner unlock it with **Face ID** or **Touch ID**, not the passcode.',
      'Nothing set up? Add your own in **Settings › Face ID & Passcode** (or Touch ID), then remove it.',
    ],
    android: [
      'Lock the phone. Have its owner unlock it with a **fingerprint** or **face**, not the PIN.',
      'Nothing set up? Search **Settings** for **Fingerprint**, add your own, then remove it.',
    ],
  },
  faultSigns:
    'the phone says it is not available, or set-up never finishes. Not recognising you is no fault.',
  Scene: BiometricsScene,
  healthyCaption: 'Unlocks',
  faultyCaption: 'Not available',
  alternativeAnswers: [
    {
      label: 'Nothing is set up to try',
      result: 'warn',
      observation: {
        isInconclusive: true,
        detail: 'No face or fingerprint is set up: enrol to test.',
      },
    },
    {
      label: 'This model has neither',
      result: 'unsupported',
      families: FAMILIES_WITH_OPTIONAL_SENSORS,
      observation: {detail: 'This phone has no face or fingerprint unlock.'},
    },
  ],
};
