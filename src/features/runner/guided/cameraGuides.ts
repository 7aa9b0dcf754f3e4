import {
  FlashlightScene,
  FrontCameraScene,
  TelephotoScene,
  UltrawideScene,
  WideCameraScene,
} from './scenes/cameraScenes';
import type {AlternativeAnswer, TestGuide} from './testGuide';

const LENS_ABSENT: AlternativeAnswer = {
  label: 'It doesn’t have this lens',
  result: 'unsupported',
  observation: {detail: 'This phone does not have this lens.'},
};

/** A phone switches to its main camera shortly after another lens is covered. */
const COVER_EACH_LENS =
  'Cover each back lens in turn. A **different lens** than at 1× should block the picture for a moment.';

function shareInstructions(instructions: string[]): TestGuide['instructions'] {
  return {iphone: instructions, android: instructions};
}

export const frontCameraGuide: TestGuide = {
  question: 'Does the front camera take a sharp photo?',
  instructions: shareInstructions([
    'Open **Camera** and tap the **switch** button to face yourself.',
    'Take a photo at arm’s length.',
    'Open it and **zoom in** on an eye.',
  ]),
  faultSigns: 'the picture is black, stays hazy after a wipe, or has spots.',
  Scene: FrontCameraScene,
  healthyCaption: 'Sharp',
  faultyCaption: 'Haze or spots',
  alternativeAnswers: [LENS_ABSENT],
};

export const wideCameraGuide: TestGuide = {
  question: 'Does the main camera focus near and far?',
  instructions: shareInstructions([
    'In **Camera**, switch to the back camera at **1×**.',
    'Tap something **near**, then something **far**. Each should turn sharp.',
    'Point it at a plain, light wall and look for spots.',
  ]),
  faultSigns:
    'it will not focus, the picture shakes or buzzes, or dark spots stay put.',
  Scene: WideCameraScene,
  healthyCaption: 'Sharp',
  faultyCaption: 'Blur or spots',
  alternativeAnswers: [LENS_ABSENT],
};

export const ultrawideCameraGuide: TestGuide = {
  question: 'Does the ultrawide camera work?',
  instructions: {
    iphone: [
      'In **Camera**, tap **.5** above the shutter. The view should widen.',
      COVER_EACH_LENS,
      'Take a photo and check that it is sharp.',
    ],
    android: [
      'In **Camera**, tap the zoom button **below 1×**, such as .5 or .6.',
      COVER_EACH_LENS,
      'Take a photo and check that it is sharp.',
    ],
  },
  faultSigns: 'the picture goes black, freezes or stays blurred.',
  Scene: UltrawideScene,
  healthyCaption: 'Wider view',
  faultyCaption: 'Black or frozen',
  alternativeAnswers: [LENS_ABSENT],
};

export const telephotoCameraGuide: TestGuide = {
  question: 'Does the zoom camera work?',
  instructions: {
    iphone: [
      'Only **Pro** models, the X, the XS and the 7 and 8 Plus have this lens.',
      'In **Camera**, aim at something **far and bright** and tap the highest zoom button.',
      COVER_EACH_LENS,
    ],
    android: [
      'In **Camera**, aim at something **far and bright** and tap the highest zoom button.',
      COVER_EACH_LENS,
      'If the same lens is used at every zoom, the model may have no zoom lens.',
    ],
  },
  faultSigns: 'the picture shakes, goes black or will not focus.',
  Scene: TelephotoScene,
  healthyCaption: 'Steady',
  faultyCaption: 'Shaking',
  alternativeAnswers: [LENS_ABSENT],
};

export const flashlightGuide: TestGuide = {
  question: 'Does the flashlight come on?',
  instructions: {
    iphone: [
      'Close Camera and open **Control Centre**.',
      'Tap the **flashlight** and look at the back of the phone.',
      'Tap it again. The light should go off.',
    ],
    android: [
      'Close Camera and swipe down to **Quick Settings**.',
      'Tap **Flashlight** or **Torch** and look at the back of the phone.',
      'Tap it again. The light should go off.',
    ],
  },
  faultSigns:
    'it stays dark, flickers, or the button is greyed out on a cool, charged phone.',
  Scene: FlashlightScene,
  healthyCaption: 'Steady light',
  faultyCaption: 'Stays dark',
};
