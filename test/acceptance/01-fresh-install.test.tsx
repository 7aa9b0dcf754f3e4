import {screen} from '@testing-library/react-native';
import {renderApp} from '../renderApp';

it('shows "No inspections yet" on a fresh install', async () => {
  await renderApp();
  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
});
