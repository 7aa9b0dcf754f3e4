export const GRID_COLUMN_COUNT = 8;
export const GRID_ROW_COUNT = 14;
export const GRID_CELL_COUNT = GRID_COLUMN_COUNT * GRID_ROW_COUNT;
export const REQUIRED_FINGER_COUNT = 2;

/** The grid closes this long after the last finger lifts. */
export const RELEASE_TIMEOUT_MS = 3000;
/** It also closes without progress, which covers a dead screen and a stuck phantom touch. */
export const NO_PROGRESS_TIMEOUT_MS = 12_000;
