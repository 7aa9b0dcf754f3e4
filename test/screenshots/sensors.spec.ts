import {test} from '@playwright/test';
import {pressControl, seedDraft} from '../browser/pageActions';
import {buildInspection} from '../builders/buildInspection';
import {captureScreen} from './captureScreen';

const PASS = 'Result: Pass';
const FAIL = 'Result: Fail';
const INCONCLUSIVE = 'Could not be confirmed';
const UNSUPPORTED = 'Result: Unsupported';
const NOT_VERIFIED = 'Result: Not verified';
const ANDROID_11 = {phone: 'pixel', androidVersion: '11'};

/** Each row: screenshot name, scenario, text to wait for, milliseconds to skip. */
const STATES = {
  motionSensors: [
    ['pass', {}, PASS],
    ['fail', {accelerometer: 'miscalibrated'}, FAIL],
    ['not-moved', {handling: 'motionless'}, INCONCLUSIVE, 17_000],
    ['not-still', {handling: 'shaking'}, INCONCLUSIVE, 8000],
    ['silent', {gyroscope: 'silent'}, INCONCLUSIVE],
    ['no-gyroscope', {phone: 'budgetAndroid'}, PASS],
  ],
  magnetometer: [
    ['pass', {}, PASS],
    ['fail', {magnetometer: 'stuck'}, FAIL, 10_000],
    ['disturbed', {magnetometer: 'drifting'}, INCONCLUSIVE, 10_000],
    ['not-turned', {handling: 'motionless'}, INCONCLUSIVE, 10_000],
    ['unsupported', {phone: 'budgetAndroid'}, UNSUPPORTED],
  ],
  gps: [
    ['pass', {}, PASS],
    ['weak', {gps: 'weak'}, INCONCLUSIVE, 30_000],
    ['not-asked', {locationPermission: 'notAsked'}, 'access needed'],
    ['location-off', {phone: 'pixel', gps: 'locationOff'}, 'Location is off'],
    ['denied', {locationPermission: 'blocked'}, 'Open Settings'],
    ['approximate', {locationPermission: 'approximate'}, 'Open Settings'],
  ],
  biometrics: [
    ['pass', {}, PASS],
    ['cancelled', {phone: 'pixel', biometrics: 'cancelled'}, INCONCLUSIVE],
    ['not-enrolled', {biometrics: 'notEnrolled'}, INCONCLUSIVE],
    ['unavailable', {biometrics: 'unavailable'}, INCONCLUSIVE],
    ['unsupported', {phone: 'budgetAndroid'}, UNSUPPORTED],
  ],
  connectivity: [
    ['measuring', {wifi: 'on'}, '7 devices nearby'],
    ['pass', {}, PASS],
    ['not-asked', {bluetoothPermission: 'notAsked'}, 'access needed'],
    ['no-sim', {cellular: 'noSim'}, NOT_VERIFIED, 18_000],
    ['no-devices', {bluetooth: 'noDevices'}, INCONCLUSIVE, 10_000],
    ['denied', {bluetoothPermission: 'blocked'}, NOT_VERIFIED],
    [
      'android-11-location-off',
      {...ANDROID_11, gps: 'locationOff'},
      NOT_VERIFIED,
    ],
  ],
};

/** Each row: test key, screenshot name, scenario, milliseconds into the step. */
const MEASURING_STATES = [
  ['motionSensors', 'rest', {}, 800],
  ['motionSensors', 'rotation', {}, 2900],
  ['magnetometer', 'measuring', {}, 1400],
  ['gps', 'measuring', {gps: 'weak'}, 3500],
];

async function seedStep(page, testKey, scenario = {}) {
  const components = [
    {key: 'gyroscope', result: 'pass', measurement: null, unit: null},
  ];
  const record = buildInspection({
    target: 'thisPhone',
    checks: {motionSensors: {components}, [testKey]: 'pending'},
  });
  await seedDraft(page, record, scenario);
}

async function resumeStep(page) {
  await pressControl(page, /^Continue “/);
  await page.getByText(/^Test \d+ of 15/).waitFor();
}

/** Holds a measurement by ignoring each interval once it has run for `durationMs`. */
async function limitIntervals(page, durationMs) {
  await page.evaluate(limitMs => {
    const startInterval = window.setInterval;
    window.setInterval = (callback, intervalMs) => {
      const endMs = Date.now() + limitMs;
      return startInterval(() => Date.now() < endMs && callback(), intervalMs);
    };
  }, durationMs);
}

for (const [testKey, states] of Object.entries(STATES)) {
  for (const [name, scenario, expectedText, skippedMs] of states) {
    test(`${testKey} ${name}`, async ({page}) => {
      await page.clock.install();
      await seedStep(page, testKey, scenario);
      await resumeStep(page);
      await page.clock.runFor(skippedMs ?? 0);
      await page.getByText(expectedText).first().waitFor();
      await captureScreen(page, `${testKey}-${name}`);
    });
  }
}

for (const [testKey, name, scenario, elapsedMs] of MEASURING_STATES) {
  test(`${testKey} ${name}`, async ({page}) => {
    await seedStep(page, testKey, scenario);
    await limitIntervals(page, elapsedMs);
    await resumeStep(page);
    await page.waitForTimeout(elapsedMs);
    await page.getByRole('button', {name: 'Skip'}).waitFor();
    await captureScreen(page, `${testKey}-${name}`);
  });
}

for (const [name, scenario] of [
  ['android-11', {...ANDROID_11, locationPermission: 'notAsked'}],
  ['nearby-devices', {phone: 'pixel', bluetoothPermission: 'notAsked'}],
]) {
  test(`connectivity ${name} permission`, async ({page}) => {
    await seedStep(page, 'connectivity', {
      ...scenario,
      permissionDialog: 'refuse',
    });
    await resumeStep(page);
    await page.getByText('access needed').waitFor();
    await captureScreen(page, `connectivity-${name}-not-asked`);
    await pressControl(page, /^Continue to the .+ permission$/);
    await pressControl(page, 'Ask again');
    await page.getByText(/Allow .+ in Settings/).waitFor();
    await captureScreen(page, `connectivity-${name}-blocked`);
  });
}

test('biometrics measuring', async ({page}) => {
  await seedStep(page, 'biometrics');
  await page.evaluate(() => {
    window.preview.services.biometrics.authenticate = () =>
      new Promise(() => {});
  });
  await resumeStep(page);
  await captureScreen(page, 'biometrics-measuring');
});
