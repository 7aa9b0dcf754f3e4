import {screen} from '@testing-library/react-native';
import {layoutSettingsPage} from '../../dev/samples/layoutSettingsPage';
import {chooseScreenshot, getFieldText} from '../identityActions';
import {resumeInspection} from '../resumeInspection';
import {pressControl} from '../userActions';

const BATTERY_PAGE = layoutSettingsPage('Battery Health', [
  {rows: [['Maximum Capacity', '76%']]},
]);

beforeEach(async () => {
  const app = await resumeInspection({
    target: 'thisPhone',
    checks: {battery: 'pending'},
  });
  await chooseScreenshot(app, BATTERY_PAGE);
});

it('fills the capacity field with 76', () => {
  expect(getFieldText('Maximum capacity')).toBe('76');
});

it('turns an otherwise passing inspection yellow once confirmed', async () => {
  await pressControl('Confirm');
  expect(await screen.findByText('Negotiate')).toBeOnTheScreen();
});
