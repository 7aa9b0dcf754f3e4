import {fireEvent, screen} from '@testing-library/react-native';
import {
  expectStoredResult,
  getFieldText,
  LABEL_IMEI_FIELD,
  SETTINGS_IMEI_FIELD,
  typeImeis,
} from '../../../../test/identityActions';
import {renderApp} from '../../../../test/renderApp';
import {
  openCheck,
  pressControl,
  startInspection,
  typeText,
} from '../../../../test/userActions';

const IMEI = '490154203237518';
const OTHER_IMEI = '490154203237526';

let app;

beforeEach(async () => {
  app = await renderApp({scenario: {cameraScene: 'blank'}});
  await startInspection();
});

it('passes when the two IMEIs match in different notations', async () => {
  await typeImeis('49-015420-323751-8', `IMEI1: ${IMEI} / 01`);
  await pressControl('Confirm');
  await expectStoredResult('IMEI match', 'Pass');
});

it('passes on a match with the second Settings IMEI', async () => {
  await typeImeis(IMEI, OTHER_IMEI);
  await pressControl('Add a second IMEI');
  await typeText('Second IMEI in Settings', IMEI);
  expect(screen.getByText('The IMEIs match')).toBeOnTheScreen();
});

it('reports too few digits only after the field loses focus', async () => {
  fireEvent(screen.getByLabelText(LABEL_IMEI_FIELD), 'focus');
  await typeText(LABEL_IMEI_FIELD, '4901542');
  expect(screen.queryByText(/This has 7/)).toBeNull();
  fireEvent(screen.getByLabelText(LABEL_IMEI_FIELD), 'blur');
  expect(screen.getByText(/This has 7/)).toBeOnTheScreen();
});

it('does not pass two identical invalid numbers', async () => {
  await typeImeis('490154203237519', '490154203237519');
  await pressControl('Compare');
  expect(screen.getByText('Check 1 of 6')).toBeOnTheScreen();
});

describe('a mismatch', () => {
  beforeEach(async () => {
    await typeImeis(IMEI, OTHER_IMEI);
    await pressControl('Compare');
  });

  it('names the differing digits', () => {
    expect(
      screen.getByLabelText(/^In Settings.*Digits 14, 15 differ/),
    ).toBeOnTheScreen();
  });

  it('clears only the label IMEI for a rescan', async () => {
    await pressControl('Scan again');
    expect(getFieldText(LABEL_IMEI_FIELD)).toBe('');
    expect(getFieldText(SETTINGS_IMEI_FIELD)).toBe(OTHER_IMEI);
  });

  it('is not stored before the user confirms it', async () => {
    await pressControl('All checks');
    expect(
      screen.queryByRole('button', {name: /^IMEI match,.*Fail/}),
    ).toBeNull();
  });

  it('is stored as Fail with "Walk away now" once confirmed', async () => {
    await pressControl('They really differ');
    expect(screen.getByText('Walk away now')).toBeOnTheScreen();
    await expectStoredResult('IMEI match', 'Fail');
  });
});

it('is Not verified and keeps the Settings IMEI with nothing to compare', async () => {
  await pressControl('There is nothing to compare it with');
  await typeText(SETTINGS_IMEI_FIELD, IMEI);
  await pressControl('Confirm');
  await app.relaunch();
  await pressControl(/^Continue/);
  await pressControl('Back');
  expect(screen.getByText('Earlier answer: Not verified')).toBeOnTheScreen();
  expect(getFieldText(SETTINGS_IMEI_FIELD)).toBe('49 015420 323751 8');
});

it('keeps unconfirmed text while another screen is open', async () => {
  await typeText(LABEL_IMEI_FIELD, '4901542');
  await openCheck('deadPixels');
  await openCheck('imei');
  expect(getFieldText(LABEL_IMEI_FIELD)).toBe('4901542');
});

it('keeps the numbers after a failed write and stores them on Retry', async () => {
  await typeImeis(IMEI, IMEI);
  await app.updateScenario({diskSpace: 'full'});
  await pressControl('Confirm');
  expect(getFieldText(SETTINGS_IMEI_FIELD)).toBe(IMEI);
  await app.updateScenario({diskSpace: 'available'});
  await pressControl('Retry saving');
  await expectStoredResult('IMEI match', 'Pass');
});
