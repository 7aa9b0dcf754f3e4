import {act, fireEvent, screen} from '@testing-library/react-native';
import {DOUBLE_TAP_INTERVAL_MS} from '../src/config/interaction';
import {getCheck} from '../src/domain/inspection/checks';
import type {CheckKey} from '../src/domain/inspection/types';

/** Advances the fake clock, settling promises and renders along the way. */
export async function advanceTime(durationMs: number): Promise<void> {
  const stepMs = 100;
  let remainingMs = durationMs;
  do {
    await act(() =>
      jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)),
    );
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Finds a control, waits out the double-tap guard and presses it. The topmost match wins. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  await screen.findAllByRole(role, {name});
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
  await advanceTime(0);
}

/** Puts a finger on a button without lifting it. */
export async function pressButtonIn(name: string | RegExp): Promise<void> {
  await screen.findByRole('button', {name});
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  fireEvent(screen.getByRole('button', {name}), 'pressIn');
  await advanceTime(0);
}

/** Presses a button twice before React can render its busy state. */
export async function pressButtonTwice(name: string): Promise<void> {
  const button = await screen.findByRole('button', {name});
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

export async function typeText(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await screen.findByLabelText(label);
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export interface SetupChoices {
  isQuick?: boolean;
  mode?: 'Buying' | 'My phone';
  /** `This phone`, or the family of another phone. Default: another iPhone. */
  phone?: 'This phone' | 'iPhone' | 'Samsung' | 'Pixel' | 'Other Android';
  title?: string;
  price?: string;
}

/** Goes from Home through Setup to the IMEI check. */
export async function startInspection({
  isQuick,
  mode,
  phone = 'iPhone',
  title,
  price,
}: SetupChoices = {}): Promise<void> {
  await pressControl(isQuick ? /^Quick Check/ : 'New Inspection');
  if (mode) {
    await pressControl(mode, 'radio');
  }
  if (phone !== 'This phone') {
    await pressControl('Another phone', 'radio');
    await pressControl(phone, 'radio');
  }
  if (title !== undefined) {
    await typeText('Title', title);
  }
  if (price !== undefined) {
    await typeText(/^Asking price/, price);
  }
  await pressControl('Start checks');
}

/** Opens a check through the overview sheet of the current one. */
export async function openCheck(key: CheckKey): Promise<void> {
  await pressControl('All checks');
  await pressControl(new RegExp(`^${getCheck(key).title},`));
}

/** Opens the verdict through the overview sheet, with the answers so far. */
export async function openVerdict(): Promise<void> {
  await pressControl('All checks');
  await pressControl('See verdict');
}
