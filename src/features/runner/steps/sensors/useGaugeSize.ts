import {useWindowDimensions} from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

/**
 * Returns `compactSize` in a short window, so that live readings stay above the footer.
 * It grows towards `regularSize` with the font scale, since a gauge may enclose text.
 */
export function useGaugeSize(regularSize: number, compactSize: number): number {
  const {height, fontScale} = useWindowDimensions();
  return height < COMPACT_WINDOW_HEIGHT
    ? Math.min(regularSize, compactSize * Math.max(fontScale, 1))
    : regularSize;
}
