import {useMemo} from 'react';
import type {ThemeColors} from '../../config/designTokens';
import {useTheme} from '../providers/ThemeProvider';

/** Memoises a module-level `createStyles` factory for the current theme. */
export function useThemedStyles<Styles>(
  createStyles: (colors: ThemeColors) => Styles,
): Styles {
  const {colors} = useTheme();
  return useMemo(() => createStyles(colors), [colors, createStyles]);
}
