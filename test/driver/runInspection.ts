import {act} from '@testing-library/react-native';
import type {FakeServices} from '../../dev/fakes/createFakeServices';
import {SAMPLE_IMAGES} from '../../dev/samples/sampleImages';
import {CHECKS} from '../../src/domain/inspection/checks';
import type {CheckKey} from '../../src/domain/inspection/types';
import {SLIDES} from '../../src/features/runner/steps/deadPixels/slides';
import {findControl, getScreenName, hasText, listTextInputs} from './controls';
import {createDriver} from './createDriver';
import type {Driver, RunMetrics} from './createDriver';
import {completeGrid} from './gridActions';

type PerformCheck = (driver: Driver, services: FakeServices) => Promise<void>;

const PERMISSION_BUTTON = /^Continue to the [\w ]+ permission$/;

function hasHealthyProposal(): boolean {
  return hasText(/^Result: (Pass|Unsupported)$/);
}

async function acceptProposal({waitUntil, tap}: Driver): Promise<void> {
  await waitUntil(hasHealthyProposal);
  await tap(hasText('Result: Pass') ? 'Pass' : 'Continue');
}

/** For a step that ends as soon as the simulated user has done what it asks. */
async function followPrompt(driver: Driver): Promise<void> {
  await driver.waitForUser(hasHealthyProposal);
  await acceptProposal(driver);
}

async function chooseScreenshot({tap}: Driver, services, {lines}) {
  services.imagePicker.selectPage(lines);
  await tap('Choose a screenshot');
}

const answerYes: PerformCheck = ({tap}) => tap('Yes');

const testLens: PerformCheck = async driver => {
  await driver.waitUntil(
    () => findControl('Take photo') || hasText('Result: Unsupported'),
  );
  if (!findControl('Take photo')) {
    return acceptProposal(driver);
  }
  await driver.tap('Take photo');
  await driver.waitUntil(() => hasText('Is it sharp and clean?'));
  await driver.tap('Pass');
};

const CHECK_ACTIONS: Record<CheckKey, PerformCheck> = {
  async imei(driver, services) {
    await driver.waitUntil(() => listTextInputs()[0].props.value !== '');
    await chooseScreenshot(driver, services, SAMPLE_IMAGES.aboutPage);
    await driver.tap('Confirm');
  },
  activationLock: answerYes,
  findMy: answerYes,
  carrierLock: answerYes,
  parts: ({tap}) => tap('No repairs listed'),
  async battery(driver, services) {
    await chooseScreenshot(driver, services, SAMPLE_IMAGES.healthyBattery);
    await driver.tap('Confirm and start the tests');
  },
  async deadPixels({tap}) {
    for (const {name} of SLIDES) {
      await tap(new RegExp(`^${name} slide`));
    }
    await tap('Pass');
  },
  async multitouch(driver) {
    completeGrid();
    await acceptProposal(driver);
  },
  frontCamera: testLens,
  wideCamera: testLens,
  ultrawideCamera: testLens,
  telephotoCamera: testLens,
  async flashlight({waitUntil, tap}, {camera}) {
    await waitUntil(() => camera.getActiveView()?.isTorchOn);
    await tap('Pass');
  },
  async motionSensors(driver) {
    await driver.waitUntil(() => hasText(/^Now tilt/));
    await followPrompt(driver);
  },
  magnetometer: followPrompt,
  gps: acceptProposal,
  async buttons(driver, {deviceControls}) {
    for (const button of ['volumeDown', 'volumeUp', 'power'] as const) {
      await act(async () => deviceControls.pressButton(button));
    }
    await acceptProposal(driver);
  },
  async haptics({waitUntil, tap}, {haptics}) {
    const startIndex = haptics.calls.length;
    await waitUntil(() => haptics.calls.includes('buzz', startIndex));
    await tap('Pass');
  },
  biometrics: followPrompt,
  async audio(driver) {
    await driver.tap('Start');
    await acceptProposal(driver);
  },
  connectivity: followPrompt,
};

/**
 * Goes from Home to the verdict on This phone as a careful user does: it scans the IMEI,
 * reads two screenshots, takes every photo and waits for every measurement.
 * `replacedActions` takes over individual checks.
 */
export async function runInspection(
  services: FakeServices,
  replacedActions: Partial<Record<CheckKey, PerformCheck>> = {},
): Promise<RunMetrics> {
  const driver = createDriver();
  await driver.tap('New Inspection');
  await driver.tap('Start checks');
  if (findControl('Discard and start')) {
    await driver.tap('Discard and start');
  }
  for (const {key} of CHECKS) {
    await driver.waitUntil(() => getScreenName() === key);
    if (findControl(PERMISSION_BUTTON)) {
      await driver.tap(PERMISSION_BUTTON);
    }
    await (replacedActions[key] ?? CHECK_ACTIONS[key])(driver, services);
  }
  await driver.waitUntil(() => getScreenName() === 'Verdict');
  return driver.metrics;
}
