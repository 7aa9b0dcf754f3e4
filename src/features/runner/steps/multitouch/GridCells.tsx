import React from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  GRID_CELL_COUNT,
  GRID_COLUMN_COUNT,
  GRID_ROW_COUNT,
} from '../../../../config/touchGrid';

const PAINTED_COLOR = '#1F9D62';
const CELL_WIDTH = 48;
const CELL_HEIGHT = 60;
/** The stroke's round joins round the corners of each cell. */
const STROKE_WIDTH = 12;
const INSET = STROKE_WIDTH / 2 + 1.5;

const CELL_PATHS = Array.from({length: GRID_CELL_COUNT}, (_, index) => {
  const left = (index % GRID_COLUMN_COUNT) * CELL_WIDTH + INSET;
  const top = Math.floor(index / GRID_COLUMN_COUNT) * CELL_HEIGHT + INSET;
  return `M${left} ${top}h${CELL_WIDTH - 2 * INSET}v${CELL_HEIGHT - 2 * INSET}H${left}z`;
});

interface GridCellsProps {
  paintedCells: ReadonlySet<number>;
  unpaintedColor: string;
}

/** Draws the grid as two paths, stretched over its parent. */
export function GridCells({
  paintedCells,
  unpaintedColor,
}: GridCellsProps): React.JSX.Element {
  function renderCells(isPainted: boolean, color: string): React.JSX.Element {
    const path = CELL_PATHS.filter(
      (_, index) => paintedCells.has(index) === isPainted,
    ).join('');
    return (
      <Path
        d={path}
        fill={color}
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    );
  }
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${GRID_COLUMN_COUNT * CELL_WIDTH} ${GRID_ROW_COUNT * CELL_HEIGHT}`}
      preserveAspectRatio="none"
      style={styles.grid}>
      {renderCells(false, unpaintedColor)}
      {renderCells(true, PAINTED_COLOR)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  grid: {position: 'absolute', pointerEvents: 'none'},
});
