import {fireEvent} from '@testing-library/react-native';
import {SCENARIO_GROUPS} from '../../dev/scenario/scenario';
import {DOUBLE_TAP_INTERVAL_MS} from '../../src/config/interaction';
import type {RenderedApp} from '../renderApp';
import {advanceTime} from '../userActions';
import {getLabel, listControls, listTextInputs, swipeBack} from './controls';
import {completeGrid} from './gridActions';

export interface Walk {
  app: RenderedApp;
  /** Returns a seeded number in [0, 1). */
  getRandom(): number;
}

/** Performs an action and returns its description, such as `tap Pass`. */
type WalkAction = (walk: Walk) => Promise<string>;

const SAMPLE_TEXTS = [
  '',
  ' ',
  '76',
  '101',
  '1,299.50',
  '٩١',
  '490154203237518',
  '35 693803 564380 9',
  `<b>"%_'); --`,
  'x'.repeat(3000),
];

/** These describe the phone or its files, which cannot change during a run. */
const FIXED_OPTION_NAMES = ['phone', 'savedData', 'databaseFile', 'textScale'];

const VARIABLE_OPTIONS = Object.values(SCENARIO_GROUPS)
  .flatMap(options => Object.entries(options))
  .filter(([name]) => !FIXED_OPTION_NAMES.includes(name));

/** Half of the taps go to these controls, so that inspections progress. */
const PROGRESS_LABEL =
  /^(Continue|Start|Yes|No|Confirm|Pass|Fail|Skip|Take photo|See verdict|Save|Done|Discard)\b/;

function pickItem<Item>({getRandom}: Walk, items: readonly Item[]): Item {
  return items[Math.floor(getRandom() * items.length)];
}

async function tapControl(walk: Walk, pressCount: number): Promise<string> {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  const controls = listControls();
  const progressControls = controls.filter(control =>
    PROGRESS_LABEL.test(getLabel(control)),
  );
  const control = pickItem(
    walk,
    progressControls.length > 0 && walk.getRandom() < 0.5
      ? progressControls
      : controls,
  );
  if (!control) {
    // The touch grid is the one screen that has no control.
    completeGrid();
    return 'paint the grid';
  }
  const label = getLabel(control);
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    fireEvent.press(control);
  }
  await advanceTime(0);
  return `tap ${label}${pressCount > 1 ? ' twice' : ''}`;
}

const typeSampleText: WalkAction = async walk => {
  const input = pickItem(walk, listTextInputs());
  if (!input) {
    return tapControl(walk, 1);
  }
  const text = pickItem(walk, SAMPLE_TEXTS);
  fireEvent.changeText(input, text);
  await advanceTime(0);
  return `type "${text.slice(0, 20)}"`;
};

const goBack: WalkAction = async ({app}) => {
  const isIos = app.services.deviceInfo.platform === 'ios';
  await (isIos ? swipeBack() : app.pressAndroidBack());
  return 'go back';
};

const backgroundApp: WalkAction = async ({app}) => {
  await app.setAppState('background');
  await advanceTime(200);
  await app.setAppState('active');
  return 'background the app';
};

const relaunchApp: WalkAction = async walk => {
  walk.app = await walk.app.relaunch();
  return 'relaunch';
};

const passTime: WalkAction = async walk => {
  const durationMs = pickItem(walk, [100, 1000, 5000]);
  await advanceTime(durationMs);
  return `wait ${durationMs} ms`;
};

const changeScenario: WalkAction = async walk => {
  const [name, {values}] = pickItem(walk, VARIABLE_OPTIONS);
  const value = pickItem(walk, values);
  await walk.app.updateScenario({[name]: value});
  return `set ${name} to ${value}`;
};

const ACTION_WEIGHTS: [WalkAction, number][] = [
  [walk => tapControl(walk, 1), 26],
  [walk => tapControl(walk, 2), 5],
  [typeSampleText, 6],
  [goBack, 4],
  [passTime, 3],
  [changeScenario, 3],
  [backgroundApp, 2],
  [relaunchApp, 1],
];

const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array<WalkAction>(weight).fill(action),
);

export async function performRandomAction(walk: Walk): Promise<string> {
  const description = await pickItem(walk, WEIGHTED_ACTIONS)(walk);
  await advanceTime(0);
  return description;
}
