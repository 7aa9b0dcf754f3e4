import {screen} from '@testing-library/react-native';
import {renderApp} from '../renderApp';
import {openCheck, pressControl, startInspection} from '../userActions';

beforeEach(async () => {
  await renderApp();
  await startInspection();
  await openCheck('activationLock');
  await pressControl('No');
});

it('shows "Walk away now" at once when the answer is No', () => {
  expect(screen.getByText('Walk away now')).toBeOnTheScreen();
});

it('gives the red verdict with "Walk away now"', async () => {
  await pressControl('See verdict');
  expect(await screen.findByText('Walk Away')).toBeOnTheScreen();
  expect(screen.getByText(/Walk away now/)).toBeOnTheScreen();
});
