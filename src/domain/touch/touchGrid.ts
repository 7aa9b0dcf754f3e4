import {
  GRID_CELL_COUNT,
  GRID_COLUMN_COUNT,
  GRID_ROW_COUNT,
  REQUIRED_FINGER_COUNT,
} from '../../config/touchGrid';
import {formatCount} from '../format/formatText';
import type {StepProposal} from '../inspection/createTestAnswer';

/** A finger's position, as fractions of the screen's width and height. */
export interface TouchPoint {
  id: number | string;
  x: number;
  y: number;
}

export interface GridProgress {
  /** Row-major indexes. */
  paintedCells: ReadonlySet<number>;
  maxFingerCount: number;
}

export const EMPTY_GRID: GridProgress = {
  paintedCells: new Set(),
  maxFingerCount: 0,
};

const SAMPLES_PER_CELL = 4;

function getCellIndex(x: number, y: number): number {
  const convertToIndex = (fraction: number, count: number) =>
    Math.min(count - 1, Math.max(0, Math.floor(fraction * count)));
  return (
    convertToIndex(y, GRID_ROW_COUNT) * GRID_COLUMN_COUNT +
    convertToIndex(x, GRID_COLUMN_COUNT)
  );
}

function getCellsAlongLine(start: TouchPoint, end: TouchPoint): number[] {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const lengthInCells = Math.hypot(
    deltaX * GRID_COLUMN_COUNT,
    deltaY * GRID_ROW_COUNT,
  );
  const sampleCount = Math.max(1, Math.ceil(lengthInCells * SAMPLES_PER_CELL));
  return Array.from({length: sampleCount + 1}, (_, index) =>
    getCellIndex(
      start.x + (deltaX * index) / sampleCount,
      start.y + (deltaY * index) / sampleCount,
    ),
  );
}

/**
 * Paints the cells that each finger crossed since `previousTouches`. A finger that was
 * lifted in between leaves a gap. Returns `progress` itself when nothing changed.
 */
export function paintGrid(
  progress: GridProgress,
  previousTouches: readonly TouchPoint[],
  touches: readonly TouchPoint[],
): GridProgress {
  const newCells = touches
    .flatMap(touch =>
      getCellsAlongLine(
        previousTouches.find(({id}) => id === touch.id) ?? touch,
        touch,
      ),
    )
    .filter(cell => !progress.paintedCells.has(cell));
  if (newCells.length === 0 && touches.length <= progress.maxFingerCount) {
    return progress;
  }
  return {
    paintedCells: new Set([...progress.paintedCells, ...newCells]),
    maxFingerCount: Math.max(progress.maxFingerCount, touches.length),
  };
}

/** Rounds down, so that 100 means every cell. */
export function getCoveragePercent({paintedCells}: GridProgress): number {
  return Math.floor((100 * paintedCells.size) / GRID_CELL_COUNT);
}

/** Returns null for an untouched grid, which is no measurement. */
export function gradeMultitouch(progress: GridProgress): StepProposal | null {
  if (progress.paintedCells.size === 0) {
    return null;
  }
  const reading = {measurement: getCoveragePercent(progress), unit: '%'};
  const unpaintedCount = GRID_CELL_COUNT - progress.paintedCells.size;
  if (unpaintedCount > 0) {
    return {
      ...reading,
      result: 'fail',
      detail: `${formatCount(unpaintedCount, 'square')} of ${GRID_CELL_COUNT} registered no touch.`,
    };
  }
  if (progress.maxFingerCount < REQUIRED_FINGER_COUNT) {
    return {
      ...reading,
      result: 'fail',
      detail: 'The screen never registered two fingers at once.',
    };
  }
  return {
    ...reading,
    result: 'pass',
    detail: `Every square responded, with ${progress.maxFingerCount} fingers at once.`,
  };
}
