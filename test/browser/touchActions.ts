import type {Page} from '@playwright/test';
import {GRID_ROW_COUNT} from '../../src/config/touchGrid';

/** Sweeps two fingers at once across the first `rowCount` rows of the touch grid. */
export async function paintGridRows(
  page: Page,
  rowCount: number,
  {liftsFingers = true} = {},
): Promise<void> {
  await page.getByText('Paint every square').waitFor();
  const session = await page.context().newCDPSession(page);
  const {width, height} = page.viewportSize();
  const rowHeight = height / GRID_ROW_COUNT;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 2) {
    const edges = rowIndex % 4 === 0 ? [30, width - 30] : [width - 30, 30];
    for (const [edgeIndex, x] of edges.entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: rowIndex === 0 && edgeIndex === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [0, 1].map(id => ({
          id,
          x,
          y: (rowIndex + id + 0.5) * rowHeight,
        })),
      });
      // Chromium merges the moves that arrive within one frame.
      await page.evaluate(
        () =>
          new Promise(resolve =>
            requestAnimationFrame(() => requestAnimationFrame(resolve)),
          ),
      );
    }
  }
  if (liftsFingers) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }
}
