import {DeadPixelsScene, MultitouchScene} from './scenes/displayScenes';
import type {TestGuide} from './testGuide';

const SAMSUNG_TEST_MENU = 'In **Phone**, dial *#0*# to open the test menu.';

export const deadPixelsGuide: TestGuide = {
  question: 'Is the screen clean and even?',
  instructions: {
    iphone: [
      'Wipe the glass and turn the **brightness** all the way up in Control Centre.',
      'Open a blank page in **Safari** or **Notes** and look over the whole white area.',
      'Take a photo with the lens covered, open it in **Photos** and look over the black.',
    ],
    samsung: [
      SAMSUNG_TEST_MENU,
      'Tap **Red**, **Green** and **Blue**, and look over the whole screen each time.',
      'No menu? Use a blank page in **Samsung Notes** and a photo with the lens covered.',
    ],
    android: [
      'Wipe the glass and turn the **brightness** all the way up in Quick Settings.',
      'In **Chrome**, go to **about:blank** and look over the whole white page.',
      'Take a photo with the lens covered, open it in **Photos** and look over the black.',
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
      'Tap **Touch** and trace every square. No menu? Drag an app icon over the whole Home screen.',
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
