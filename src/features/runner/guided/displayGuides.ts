import {DeadPixelsScene, MultitouchScene} from './scenes/displayScenes';
import type {TestGuide} from './testGuide';

const SAMSUNG_TEST_MENU = 'In **Phone**, dial *#0*# to open the test menu.';
/** Sensor noise in a dark photo resembles stuck pixels, and this test is critical. */
const BLACK_PHOTO_CHECK =
  'Take a photo with the lens covered and **zoom in** on the black. Specks that move with it are no fault.';

export const deadPixelsGuide: TestGuide = {
  question: 'Is the screen clean and even?',
  instructions: {
    iphone: [
      'Wipe the glass. In **Settings › Display & Brightness**, choose Light and full brightness.',
      'Open a new note in **Notes** and look over the whole white area.',
      BLACK_PHOTO_CHECK,
    ],
    samsung: [
      SAMSUNG_TEST_MENU,
      'Wipe the glass. Tap **Red**, **Green** and **Blue**, and look over the whole screen each time.',
      'No menu? Turn the brightness up and look over a blank page in **Samsung Notes**, with Dark mode off and on.',
    ],
    android: [
      'Wipe the glass. In **Settings › Display**, turn dark theme off and brightness up.',
      'In **Chrome**, go to **about:blank** and look over the whole white page.',
      BLACK_PHOTO_CHECK,
    ],
  },
  faultSigns:
    'you see dots, lines, dark patches or the ghost of a keyboard or icons.',
  Scene: DeadPixelsScene,
  healthyCaption: 'Clean and even',
  faultyCaption: 'Dots or lines',
};

export const multitouchGuide: TestGuide = {
  question: 'Does every part of the screen respond?',
  instructions: {
    iphone: [
      'On the **Home Screen**, hold an app icon until it lifts.',
      'Drag it slowly over the **whole screen**, along the edges too.',
      'In **Photos**, pinch with **two fingers** to zoom in and out.',
    ],
    samsung: [
      SAMSUNG_TEST_MENU,
      'Tap **Touch** and trace every square; a volume key exits. No menu? Drag an app icon over the whole Home screen.',
      'In **Gallery**, pinch with **two fingers** to zoom in and out.',
    ],
    android: [
      'On the **Home screen**, hold an app icon until it lifts.',
      'Drag it slowly over the **whole screen**, along the edges too.',
      'In **Photos**, pinch with **two fingers** to zoom in and out.',
    ],
  },
  faultSigns:
    'your finger is dropped in the same spot each time, or the screen taps by itself.',
  Scene: MultitouchScene,
  healthyCaption: 'Follows you',
  faultyCaption: 'Dead zone',
};
