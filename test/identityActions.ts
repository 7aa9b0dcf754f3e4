import {screen} from '@testing-library/react-native';
import type {TextLine} from '../src/domain/ocr/types';
import type {RenderedApp} from './renderApp';
import {advanceTime, pressControl, typeText} from './userActions';

export const LABEL_IMEI_FIELD = 'On the tray or box';
export const SETTINGS_IMEI_FIELD = /^Settings › /;

/** Long enough for the fake camera to start and to read a barcode twice. */
export const SCAN_DURATION_MS = 1000;

export function getFieldText(label: string | RegExp): string {
  return screen.getByLabelText(label).props.value;
}

export async function typeImeis(
  labelImei: string,
  settingsImei: string,
): Promise<void> {
  await typeText(LABEL_IMEI_FIELD, labelImei);
  await typeText(SETTINGS_IMEI_FIELD, settingsImei);
}

export async function chooseScreenshot(
  {services}: RenderedApp,
  {lines}: {lines: readonly TextLine[]},
): Promise<void> {
  services.imagePicker.selectPage(lines);
  await pressControl('Choose a screenshot');
  await advanceTime(100);
}

export async function photographPage(
  {services}: RenderedApp,
  {lines}: {lines: TextLine[]},
): Promise<void> {
  services.camera.showSubject({lines});
  await pressControl('Take a photo of the page');
  await advanceTime(SCAN_DURATION_MS);
  await pressControl('Take photo');
  await advanceTime(200);
}

/** Asserts the stored result of a check through the overview sheet. */
export async function expectStoredResult(
  title: string,
  resultLabel: string,
): Promise<void> {
  await pressControl('All checks');
  expect(
    screen.getByRole('button', {
      name: new RegExp(`^${title},.*${resultLabel}`),
    }),
  ).toBeOnTheScreen();
  await pressControl('Close');
}
