import {fireEvent, screen} from '@testing-library/react-native';
import {GRID_ROW_COUNT} from '../../src/config/touchGrid';

/** The frame that the safe-area mock reports. */
const SCREEN = {width: 320, height: 640};

export function sendTouches(eventName: string, points: number[][]): void {
  const touches = points.map(([pageX, pageY], identifier) => ({
    identifier,
    pageX,
    pageY,
  }));
  fireEvent(screen.getByLabelText(/^Touch grid/), eventName, {
    nativeEvent: {touches},
  });
}

export function swipeRows(rowCount: number): void {
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const y = ((rowIndex + 0.5) * SCREEN.height) / GRID_ROW_COUNT;
    sendTouches('responderStart', [[1, y]]);
    sendTouches('responderMove', [[SCREEN.width - 1, y]]);
    sendTouches('responderEnd', []);
  }
}

/** Paints every cell, then touches with two fingers. */
export function completeGrid(): void {
  swipeRows(GRID_ROW_COUNT);
  sendTouches('responderStart', [
    [10, 10],
    [200, 200],
  ]);
}
