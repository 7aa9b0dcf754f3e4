import {screen} from '@testing-library/react-native';
import {layoutSettingsPage} from '../../dev/samples/layoutSettingsPage';
import {chooseScreenshot, getFieldText} from '../identityActions';
import {renderApp} from '../renderApp';
import {openCheck, openVerdict, press, startInspection} from '../userActions';

const BATTERY_PAGE = layoutSettingsPage('Battery Health', [
  {rows: [['Maximum Capacity', '76%']]},
]);

beforeEach(async () => {
  const app = await renderApp();
  await startInspection({phone: 'This phone'});
  await openCheck('battery');
  await chooseScreenshot(app, BATTERY_PAGE);
});

it('fills the capacity field with 76', () => {
  expect(getFieldText('Maximum capacity')).toBe('76');
});

it('gives the yellow verdict once the value is confirmed', async () => {
  await press(/^Confirm/);
  await openVerdict();
  expect(await screen.findByText('Negotiate')).toBeOnTheScreen();
});
