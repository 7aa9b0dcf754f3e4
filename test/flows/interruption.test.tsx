import {CHECKS} from '../../src/domain/inspection/checks';
import {readDraft} from '../../src/services/inspections/readRecord';
import {getScreenName} from '../driver/controls';
import {createDriver} from '../driver/createDriver';
import {getOpenHandles} from '../driver/deviceState';
import {resumeInspection} from '../resumeInspection';
import {advanceTime} from '../userActions';

/** Keeps every step measuring until its timeout. */
const UNFINISHED_SCENARIO = {handling: 'motionless', gps: 'noFix', wifi: 'on'};

/** The keep-awake override lasts for the run, and the power button backgrounds the app. */
function getExpectedBackgroundHandles(key) {
  return {deviceControls: key === 'buttons' ? 2 : 1};
}

async function openRunningCheck(key) {
  const app = await resumeInspection(
    {target: 'thisPhone', checks: {[key]: 'pending'}},
    UNFINISHED_SCENARIO,
  );
  if (key === 'audio') {
    await createDriver().tapControl('Start');
  }
  await advanceTime(500);
  return app;
}

describe.each(CHECKS.map(({key}) => key))('%s on This phone', key => {
  it('releases its hardware in the background and stays open', async () => {
    const app = await openRunningCheck(key);

    await app.setAppState('background');
    await advanceTime(500);
    expect(getOpenHandles(app.services)).toEqual(
      getExpectedBackgroundHandles(key),
    );

    await app.setAppState('active');
    expect(getScreenName()).toBe(key);
  });

  it('resumes after a relaunch with every other answer', async () => {
    const app = await openRunningCheck(key);
    const draft = await readDraft(app.services.database);

    const {services} = await app.relaunch();
    await createDriver().tapControl(/^Continue “/);

    expect(getScreenName()).toBe(key);
    expect(await readDraft(services.database)).toEqual(draft);
  });
});
