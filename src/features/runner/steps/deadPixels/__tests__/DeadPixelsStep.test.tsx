import {screen} from '@testing-library/react-native';
import {resumeInspection} from '../../../../../../test/resumeInspection';
import {advanceTime, pressControl} from '../../../../../../test/userActions';

const SLIDE_NAMES = ['White', 'Black', 'Red', 'Green', 'Blue', 'Grey'];

function openSlides() {
  return resumeInspection({
    target: 'thisPhone',
    checks: {deadPixels: 'pending'},
  });
}

async function advanceThroughSlides() {
  for (const name of SLIDE_NAMES) {
    await pressControl(new RegExp(`^${name} slide`));
  }
}

describe('DeadPixelsStep', () => {
  it('asks for the result after the six slides', async () => {
    await openSlides();
    await advanceThroughSlides();
    expect(screen.getByText('Was every colour clean?')).toBeOnTheScreen();
  });

  it('removes the hint so that it hides no pixel', async () => {
    await openSlides();
    await advanceTime(4000);
    expect(
      screen.getByRole('button', {name: /^White slide/}),
    ).toBeEmptyElement();
  });

  it('shows the slides at full brightness', async () => {
    const {services} = await openSlides();
    expect(services.deviceControls.isFullBrightnessEnabled()).toBe(true);
  });

  it('restores the brightness after the slides', async () => {
    const {services} = await openSlides();
    await advanceThroughSlides();
    expect(services.deviceControls.isFullBrightnessEnabled()).toBe(false);
  });

  it('restores the brightness in the background', async () => {
    const app = await openSlides();
    await app.setAppState('background');
    expect(app.services.deviceControls.isFullBrightnessEnabled()).toBe(false);
  });

  it('closes the slides on the Android back button', async () => {
    const app = await openSlides();
    await app.pressAndroidBack();
    expect(screen.getByText('Was every colour clean?')).toBeOnTheScreen();
  });

  it('shows one colour again on request', async () => {
    await openSlides();
    await advanceThroughSlides();
    await pressControl('Show Green again');
    await pressControl(/^Green slide/);
    expect(screen.getByText('Was every colour clean?')).toBeOnTheScreen();
  });
});
