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

async function acceptProposal({waitUntil, tapControl}: Driver): Promise<void> {
  await waitUntil(hasHealthyProposal);
  await tapControl(hasText('Result: Pass') ? 'Pass' : 'Continue');
}

/** For a step that ends as soon as the simulated user has done what it asks. */
async function followPrompt(driver: Driver): Promise<void> {
  await driver.waitForUser(hasHealthyProposal);
  await acceptProposal(driver);
}

async function chooseScreenshot({tapControl}: Driver, services, {lines}) {
  services.imagePicker.selectPage(lines);
  await tapControl('Choose a screenshot');
}

const answerYes: PerformCheck = ({tapControl}) => tapControl('Yes');

const testLens: PerformCheck = async driver => {
  await driver.waitUntil(
    () => findControl('Take photo') || hasText('Result: Unsupported'),
  );
  if (!findControl('Take photo')) {
    return acceptProposal(driver);
  }
  await driver.tapControl('Take photo');
  await driver.waitUntil(() => hasText('Is it sharp and clean?'));
  await driver.tapControl('Pass');
};

const CHECK_ACTIONS: Record<CheckKey, PerformCheck> = {
  async imei(driver, services) {
    await driver.waitUntil(() => listTextInputs()[0].props.value !== '');
    await chooseScreenshot(driver, services, SAMPLE_IMAGES.aboutPage);
    await driver.tapControl('Confirm');
  },
  activationLock: answerYes,
  findMy: answerYes,
  carrierLock: answerYes,
  parts: ({tapControl}) => tapControl('No repairs listed'),
  async battery(driver, services) {
    await chooseScreenshot(driver, services, SAMPLE_IMAGES.healthyBattery);
    await driver.tapControl('Confirm and start the tests');
  },
  async deadPixels({tapControl}) {
    for (const {name} of SLIDES) {
      await tapControl(new RegExp(`^${name} slide`));
    }
    await tapControl('Pass');
  },
  async multitouch(driver) {
    completeGrid();
    await acceptProposal(driver);
  },
  frontCamera: testLens,
  wideCamera: testLens,
  ultrawideCamera: testLens,
  telephotoCamera: testLens,
  async flashlight({waitUntil, tapControl}, {camera}) {
    await waitUntil(() => camera.getActiveView()?.isTorchOn);
    await tapControl('Pass');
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
  async haptics({waitUntil, tapControl}, {haptics}) {
    const startIndex = haptics.calls.length;
    await waitUntil(() => haptics.calls.includes('buzz', startIndex));
    await tapControl('Pass');
  },
  biometrics: followPrompt,
  async audio(driver) {
    await driver.tapControl('Start');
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
  await driver.tapControl('New Inspection');
  await driver.tapControl('Start checks');
  if (findControl('Discard and start')) {
    await driver.tapControl('Discard and start');
  }
  for (const {key} of CHECKS) {
    await driver.waitUntil(() => getScreenName() === key);
    if (findControl(PERMISSION_BUTTON)) {
      await driver.tapControl(PERMISSION_BUTTON);
    }
    await (replacedActions[key] ?? CHECK_ACTIONS[key])(driver, services);
  }
  await driver.waitUntil(() => getScreenName() === 'Verdict');
  return driver.metrics;
}
