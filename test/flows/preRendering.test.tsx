import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {MEASURED_STEPS} from '../../src/features/runner/steps/measuredSteps';
import {getScreenName, getTopScreen, hasText} from '../driver/controls';
import {buildPermissionScenario, getOpenHandles} from '../driver/deviceState';
import {renderApp} from '../renderApp';
import {resumeInspection} from '../resumeInspection';
import {
  advanceTime,
  openVerdict,
  pressControl,
  pressButtonIn,
  startInspection,
} from '../userActions';

function queryHiddenText(text) {
  return screen.queryByText(text, {includeHiddenElements: true});
}

/** Opens the battery check, which holds no hardware, with `nextKey` pending after it. */
async function openCheckBefore(nextKey, scenario) {
  const app = await resumeInspection(
    {target: 'thisPhone', checks: {battery: 'pending', [nextKey]: 'pending'}},
    scenario,
  );
  await advanceTime(1000);
  return app;
}

describe('an upcoming page', () => {
  it('is rendered, and hidden, before the first check starts', async () => {
    await renderApp();
    await pressControl('New Inspection');

    expect(queryHiddenText('Do the IMEIs match?')).not.toBeNull();
    expect(screen.queryByText('Do the IMEIs match?')).toBeNull();
  });

  it.each(['wideCamera', 'motionSensors', 'gps', 'buttons', 'connectivity'])(
    'holds no hardware for %s',
    async key => {
      const {services} = await openCheckBefore(
        key,
        buildPermissionScenario('granted'),
      );

      // The one handle is the keep-awake override of the run.
      expect(getOpenHandles(services)).toEqual({deviceControls: 1});
    },
  );

  it('does not block the iOS back swipe after it is discarded', async () => {
    await renderApp();
    await startInspection();

    await openVerdict();

    expect(getTopScreen().props.preventNativeDismiss).toBeFalsy();
  });

  it('is announced when it opens', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    await openCheckBefore('haptics');
    announce.mockClear();

    await pressControl('Skip');

    expect(announce.mock.calls).toEqual([['Haptics. Test 12 of 15']]);
  });

  it('shows the verdict of the last answer, not the one it was rendered with', async () => {
    await resumeInspection({checks: {findMy: 'pending'}});
    await advanceTime(1000);
    expect(queryHiddenText('Incomplete')).not.toBeNull();

    await pressControl('Yes');

    expect(getScreenName()).toBe('Verdict');
    expect(hasText('Buy')).toBe(true);
  });
});

describe('a check whose overview row is touched', () => {
  it('is rendered, and hidden, before the finger lifts', async () => {
    await renderApp();
    await startInspection();
    await pressControl('All checks');

    await pressButtonIn(/^Battery/);

    expect(queryHiddenText('How worn is the battery?')).not.toBeNull();
    expect(getScreenName()).toBe('imei');
  });

  it('opens with its stored answer', async () => {
    await resumeInspection({checks: {haptics: 'pending', findMy: 'warn'}});
    await pressControl('All checks');
    await pressButtonIn(/^Find My,/);

    await pressControl(/^Find My,/);

    expect(screen.getByText(/^Earlier answer/)).toHaveTextContent(/Warn/);
  });
});

describe('an upcoming page that throws while it renders', () => {
  const HapticsStep = MEASURED_STEPS.haptics;

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    MEASURED_STEPS.haptics = () => {
      throw new Error('render failed');
    };
  });

  afterEach(() => {
    MEASURED_STEPS.haptics = HapticsStep;
    jest.mocked(console.error).mockRestore();
  });

  it('leaves the current check on screen', async () => {
    await openCheckBefore('haptics');

    expect(hasText('How worn is the battery?')).toBe(true);
  });

  it('opens if it no longer throws', async () => {
    await openCheckBefore('haptics');
    MEASURED_STEPS.haptics = HapticsStep;

    await pressControl('Skip');

    expect(getScreenName()).toBe('haptics');
  });

  it('shows the error screen once it opens', async () => {
    await openCheckBefore('haptics');

    await pressControl('Skip');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

it('does not resume the sound test when the user leaves it and returns', async () => {
  const {services} = await resumeInspection(
    {target: 'thisPhone', checks: {audio: 'pending'}},
    buildPermissionScenario('granted'),
  );
  await pressControl('Start');
  await pressControl('Back');

  await pressControl('Skip');

  expect(hasText('This test is loud')).toBe(true);
  expect(services.audio.getOpenHandleCount()).toBe(0);
});
