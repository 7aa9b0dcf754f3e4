import {screen} from '@testing-library/react-native';
import {LABEL_IMEI_FIELD} from '../identityActions';
import {renderApp} from '../renderApp';
import {startInspection, typeText} from '../userActions';

beforeEach(async () => {
  await renderApp({scenario: {cameraScene: 'blank'}});
  await startInspection();
  await typeText(LABEL_IMEI_FIELD, '490154203237518');
});

it('accepts 490154203237518', () => {
  expect(screen.getByText('Valid')).toBeOnTheScreen();
});

it('shows a Luhn error when the last digit is changed to 9', async () => {
  await typeText(LABEL_IMEI_FIELD, '490154203237519');
  expect(screen.getByText(/fails the Luhn check/)).toBeOnTheScreen();
  expect(screen.queryByText('Valid')).toBeNull();
});
