import {
  AudioScene,
  ButtonsScene,
  ConnectivityScene,
  HapticsScene,
} from './scenes/controlScenes';
import type {TestGuide} from './testGuide';

const PRESS_VOLUME =
  'Press **volume up** and **volume down**. The slider should move each time.';
const TRY_PATTERNS = 'Tap **two or three patterns** while you hold the phone.';
const SPEAKER_ALONE_CHECK =
  'Unsure which part is at fault? Play a **ringtone** to hear the speaker alone.';
const SPEAKER_CHECK =
  'Play it back at **full volume**, with no headphones connected.';

export const buttonsGuide: TestGuide = {
  question: 'Does every button click and work?',
  instructions: {
    iphone: [
      PRESS_VOLUME,
      'Press the **side button** to lock and wake the screen.',
      'Flip the **silent switch** or hold the **Action button**. Press **Home**, if it has one.',
    ],
    android: [
      PRESS_VOLUME,
      'Press the **power button** to lock and wake the screen.',
      'Try any **other key** or slider on the sides.',
    ],
  },
  faultSigns: 'a button sticks, feels mushy or needs a second press.',
  Scene: ButtonsScene,
  healthyCaption: 'Responds',
  faultyCaption: 'No response',
};

export const hapticsGuide: TestGuide = {
  question: 'Does it vibrate cleanly?',
  instructions: {
    iphone: [
      'Open **Settings › Sounds & Haptics › Ringtone › Haptics** (or Vibration).',
      TRY_PATTERNS,
      'Nothing? Turn on **Accessibility › Touch › Vibration** and try again.',
    ],
    samsung: [
      'Open **Settings › Sounds and vibration › Call vibration**.',
      TRY_PATTERNS,
      'Nothing? Turn up **Vibration intensity** and try again.',
    ],
    pixel: [
      'Open **Settings › Sound & vibration › Vibration & haptics**.',
      'Turn vibration on and move the **ring** slider while you hold the phone.',
    ],
    android: [
      'Search **Settings** for **Vibration** and turn it on for calls.',
      'Press a volume key and switch to **Vibrate** while you hold the phone.',
    ],
  },
  faultSigns:
    'you feel nothing with vibration turned on, or hear a loose rattle.',
  Scene: HapticsScene,
  healthyCaption: 'Firm buzz',
  faultyCaption: 'Nothing',
};

export const audioGuide: TestGuide = {
  question: 'Does it record and play back clearly?',
  instructions: {
    iphone: [
      'Open **Voice Memos** and record a sentence. The **waveform** should jump.',
      SPEAKER_CHECK,
      SPEAKER_ALONE_CHECK,
    ],
    samsung: [
      'Open **Voice Recorder** and record a sentence. The **waveform** should jump.',
      SPEAKER_CHECK,
      SPEAKER_ALONE_CHECK,
    ],
    android: [
      'Record a sentence in **Recorder**, or as a video in **Camera**.',
      SPEAKER_CHECK,
      SPEAKER_ALONE_CHECK,
    ],
  },
  faultSigns: 'the sound is missing, faint, muffled or crackling.',
  Scene: AudioScene,
  healthyCaption: 'Loud and clear',
  faultyCaption: 'Faint, crackly',
  componentKeys: ['microphone', 'speaker'],
};

const CELLULAR_CHECK =
  'With a SIM in and **mobile data on**, turn Wi-Fi off and load a web page.';

export const connectivityGuide: TestGuide = {
  question: 'Do Wi-Fi, Bluetooth and mobile data work?',
  instructions: {
    iphone: [
      'In **Settings › Wi-Fi**, join a network or your own hotspot.',
      'In **Settings › Bluetooth**, look for a device in pairing mode, such as your earbuds.',
      CELLULAR_CHECK,
    ],
    samsung: [
      'In **Settings › Connections › Wi-Fi**, join a network or your own hotspot.',
      'In **Connections › Bluetooth**, look for a device in pairing mode, such as your earbuds.',
      CELLULAR_CHECK,
    ],
    pixel: [
      'In **Settings › Network & internet**, join a Wi-Fi network or your own hotspot.',
      'In **Connected devices › Pair new device**, look for your earbuds or phone.',
      CELLULAR_CHECK,
    ],
    android: [
      'In Quick Settings, hold **Wi-Fi** or **Internet** and join a network or your own hotspot.',
      'Hold **Bluetooth** there and look for a new device, such as your earbuds.',
      CELLULAR_CHECK,
    ],
  },
  faultSigns:
    'a switch is greyed out, or it finds no network or signal where your phone does.',
  Scene: ConnectivityScene,
  healthyCaption: 'All connect',
  faultyCaption: 'Greyed out',
  componentKeys: ['wifi', 'bluetooth', 'cellular'],
  alternativeAnswers: [
    {
      label: 'Wi-Fi and Bluetooth work; no SIM',
      result: 'skipped',
      observation: {
        detail: 'Wi-Fi and Bluetooth work. There was no SIM to try.',
        components: [
          {key: 'wifi', result: 'pass', measurement: null, unit: null},
          {key: 'bluetooth', result: 'pass', measurement: null, unit: null},
          {key: 'cellular', result: 'skipped', measurement: null, unit: null},
        ],
      },
    },
  ],
};
