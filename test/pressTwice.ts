import {act, fireEvent, screen} from '@testing-library/react-native';
import {DOUBLE_TAP_INTERVAL_MS} from '../src/config/interaction';
import {advanceTime} from './userActions';

/** Presses a button twice before React can render its busy state. */
export async function pressTwice(name: string): Promise<void> {
  const button = await screen.findByRole('button', {name});
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}
