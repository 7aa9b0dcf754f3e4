import {GRID_CELL_COUNT} from '../../../config/touchGrid';
import {EMPTY_GRID, gradeMultitouch, paintGrid} from '../touchGrid';

const topLeft = {id: 1, x: 0.01, y: 0.01};
const topRight = {id: 1, x: 0.99, y: 0.01};

function buildProgress(paintedCount, maxFingerCount) {
  return {paintedCells: new Set(Array(paintedCount).keys()), maxFingerCount};
}

describe('paintGrid', () => {
  it('fills the cells between two samples of a fast swipe', () => {
    expect([
      ...paintGrid(EMPTY_GRID, [topLeft], [topRight]).paintedCells,
    ]).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });

  it('leaves a gap where the finger was lifted', () => {
    const progress = paintGrid(
      paintGrid(EMPTY_GRID, [], [topLeft]),
      [],
      [topRight],
    );
    expect([...progress.paintedCells]).toEqual([0, 7]);
  });

  it('does not join two different fingers', () => {
    expect(
      paintGrid(EMPTY_GRID, [topLeft], [topLeft, {...topRight, id: 2}])
        .paintedCells.size,
    ).toBe(2);
  });

  it('assigns a touch beyond the edge to the nearest cell', () => {
    expect([
      ...paintGrid(EMPTY_GRID, [], [{id: 1, x: 1.02, y: 1}]).paintedCells,
    ]).toEqual([GRID_CELL_COUNT - 1]);
  });

  it('returns the same object for a move within a painted cell', () => {
    const progress = paintGrid(EMPTY_GRID, [], [topLeft]);
    expect(paintGrid(progress, [topLeft], [{...topLeft, x: 0.02}])).toBe(
      progress,
    );
  });
});

describe('gradeMultitouch', () => {
  it('passes every cell with two fingers', () => {
    expect(gradeMultitouch(buildProgress(GRID_CELL_COUNT, 2))).toMatchObject({
      result: 'pass',
      measurement: 100,
    });
  });

  it('fails with one cell unpainted', () => {
    expect(
      gradeMultitouch(buildProgress(GRID_CELL_COUNT - 1, 2)),
    ).toMatchObject({result: 'fail', measurement: 99});
  });

  it('fails with only one finger', () => {
    expect(gradeMultitouch(buildProgress(GRID_CELL_COUNT, 1)).result).toBe(
      'fail',
    );
  });

  it('proposes nothing for an untouched grid', () => {
    expect(gradeMultitouch(EMPTY_GRID)).toBeNull();
  });
});
