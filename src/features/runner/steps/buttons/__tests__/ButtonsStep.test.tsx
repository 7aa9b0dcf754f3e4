import {act, screen} from '@testing-library/react-native';
import {resumeInspection} from '../../../../../../test/resumeInspection';
import {advanceTime, pressControl} from '../../../../../../test/userActions';
import {BUTTON_TIMEOUT_MS} from '../../../../../config/controls';

async function openButtonsStep(scenario = {}, phoneFamily = 'iphone') {
  const app = await resumeInspection(
    {
      target: 'thisPhone',
      phoneFamily,
      checks: {buttons: 'pending', haptics: 'pending'},
    },
    scenario,
  );
  await screen.findByText('Press volume down');
  const controls = app.services.deviceControls;
  return {
    ...app,
    pressButtons: (...buttons) =>
      act(async () => buttons.forEach(button => controls.pressButton(button))),
    getSubscriptionCount: () =>
      controls.getOpenHandleCount() - Number(controls.isKeepAwakeEnabled()),
  };
}

const openOnPixel = scenario =>
  openButtonsStep({phone: 'pixel', ...scenario}, 'pixel');

describe('ButtonsStep', () => {
  it('lights only the button that was pressed', async () => {
    const app = await openButtonsStep();
    await app.pressButtons('volumeUp');

    expect(screen.getByLabelText('Volume up: responded')).toBeOnTheScreen();
    expect(screen.getByLabelText('Volume down: waiting')).toBeOnTheScreen();
  });

  it('proposes Pass once all three buttons respond, and continues with one tap', async () => {
    const app = await openButtonsStep();
    await app.pressButtons('volumeDown', 'volumeUp', 'power');
    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();

    await pressControl('Pass');

    expect(screen.getByText('Test 12 of 15')).toBeOnTheScreen();
  });

  it('detects both volume buttons of an iPhone at full volume', async () => {
    const app = await openButtonsStep({volume: 'maximum'});
    await app.pressButtons('volumeDown', 'volumeUp');

    expect(screen.getByText('Press power')).toBeOnTheScreen();
  });

  it('keeps asking for volume down on a muted iPhone until the level can fall', async () => {
    const app = await openButtonsStep({volume: 'muted'});
    await app.pressButtons('volumeDown', 'volumeUp');
    expect(screen.getByText('Press volume down')).toBeOnTheScreen();

    await app.pressButtons('volumeDown');

    expect(screen.getByText('Press power')).toBeOnTheScreen();
  });

  it('tells the user of a muted iPhone to raise the volume first', async () => {
    await openButtonsStep({volume: 'muted'});

    expect(screen.getByText(/If the volume is at zero/)).toBeOnTheScreen();
  });

  it('asks the user to try the silent switch of an iPhone', async () => {
    const app = await openButtonsStep();
    await app.pressButtons('volumeDown', 'volumeUp', 'power');

    expect(
      screen.getByText(/silent switch or Action button/),
    ).toBeOnTheScreen();
  });

  it('detects the power button in the background and keeps the earlier presses', async () => {
    const app = await openOnPixel();
    await app.pressButtons('volumeDown', 'volumeUp');
    await app.setAppState('background');
    await app.pressButtons('power');
    await app.setAppState('active');

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it('names a dead button after the timeout without proposing Fail', async () => {
    const app = await openOnPixel({deadButton: 'volumeUp'});
    await app.pressButtons('volumeDown', 'volumeUp', 'power');
    await advanceTime(BUTTON_TIMEOUT_MS);

    expect(screen.getByText('Could not be confirmed')).toBeOnTheScreen();
    expect(
      screen.getByText('No press was detected on the volume up button.'),
    ).toBeOnTheScreen();
  });

  it('withdraws the timeout warning when a button responds late', async () => {
    const app = await openButtonsStep();
    await advanceTime(BUTTON_TIMEOUT_MS);
    await app.pressButtons('volumeDown');

    expect(screen.queryByText('Could not be confirmed')).toBeNull();
  });

  it('does not time out in the background', async () => {
    const app = await openButtonsStep();
    await app.setAppState('background');
    await advanceTime(BUTTON_TIMEOUT_MS);
    await app.setAppState('active');

    expect(screen.queryByText('Could not be confirmed')).toBeNull();
  });

  it('releases the volume listener in the background', async () => {
    const app = await openOnPixel();
    await app.setAppState('background');

    expect(app.getSubscriptionCount()).toBe(1);
  });

  it('releases both listeners when the step is left', async () => {
    const app = await openButtonsStep();
    await pressControl('Skip');

    expect(app.getSubscriptionCount()).toBe(0);
  });

  it('clears the presses on Retry and adds no listener', async () => {
    const app = await openButtonsStep();
    await app.pressButtons('volumeDown');
    await pressControl('Retry');

    expect(screen.getByLabelText('Volume down: waiting')).toBeOnTheScreen();
    expect(app.getSubscriptionCount()).toBe(2);
  });
});
