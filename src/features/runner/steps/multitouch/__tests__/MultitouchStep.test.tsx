import {screen} from '@testing-library/react-native';
import {
  completeGrid,
  sendTouches,
  swipeRows,
} from '../../../../../../test/driver/gridActions';
import {resumeInspection} from '../../../../../../test/resumeInspection';
import {advanceTime, pressControl} from '../../../../../../test/userActions';
import {
  GRID_ROW_COUNT,
  NO_PROGRESS_TIMEOUT_MS,
  RELEASE_TIMEOUT_MS,
} from '../../../../../config/touchGrid';
import * as GridCellsModule from '../GridCells';

function openGrid() {
  return resumeInspection({
    target: 'thisPhone',
    checks: {multitouch: 'pending'},
  });
}

describe('MultitouchStep', () => {
  it('proposes Pass after every cell and two fingers', async () => {
    await openGrid();
    completeGrid();
    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it('asks for a second finger when one has painted every cell', async () => {
    await openGrid();
    swipeRows(GRID_ROW_COUNT);
    expect(screen.getByText('Now touch with two fingers')).toBeOnTheScreen();
  });

  it('closes the grid after the fingers are lifted', async () => {
    await openGrid();
    swipeRows(GRID_ROW_COUNT - 1);
    await advanceTime(RELEASE_TIMEOUT_MS);
    expect(
      screen.getByText('8 squares of 112 registered no touch.'),
    ).toBeOnTheScreen();
  });

  it('keeps the painted cells when painting continues', async () => {
    await openGrid();
    swipeRows(GRID_ROW_COUNT / 2);
    await advanceTime(RELEASE_TIMEOUT_MS);
    await pressControl('Keep painting');
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('closes a grid that a phantom touch never releases', async () => {
    await openGrid();
    sendTouches('responderStart', [[10, 10]]);
    await advanceTime(NO_PROGRESS_TIMEOUT_MS);
    expect(
      screen.getByRole('button', {name: 'Keep painting'}),
    ).toBeOnTheScreen();
  });

  it('ignores the back gesture while painting', async () => {
    const app = await openGrid();
    await app.pressAndroidBack();
    expect(screen.getByText('Paint every square')).toBeOnTheScreen();
  });

  it('suspends its timeout in the background', async () => {
    const app = await openGrid();
    await app.setAppState('background');
    await advanceTime(NO_PROGRESS_TIMEOUT_MS);
    expect(screen.getByText('Paint every square')).toBeOnTheScreen();
  });

  it('does not render for a move within a painted cell', async () => {
    const renderCells = jest.spyOn(GridCellsModule, 'GridCells');
    await openGrid();
    sendTouches('responderStart', [[10, 10]]);
    const renderCount = renderCells.mock.calls.length;
    sendTouches('responderMove', [[12, 12]]);
    expect([renderCount > 0, renderCells.mock.calls.length]).toEqual([
      true,
      renderCount,
    ]);
  });
});
