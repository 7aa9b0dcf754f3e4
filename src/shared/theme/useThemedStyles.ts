import type {ThemeColors} from '../../config/designTokens';
import {useTheme} from '../providers/ThemeProvider';

const stylesByFactory = new WeakMap<
  object,
  {colors: ThemeColors; styles: unknown}
>();

/** Calls a module-level `createStyles` factory once a theme, for all of a component's instances. */
export function useThemedStyles<Styles>(
  createStyles: (colors: ThemeColors) => Styles,
): Styles {
  const {colors} = useTheme();
  let cached = stylesByFactory.get(createStyles);
  if (cached?.colors !== colors) {
    cached = {colors, styles: createStyles(colors)};
    stylesByFactory.set(createStyles, cached);
  }
  return cached.styles as Styles;
}
