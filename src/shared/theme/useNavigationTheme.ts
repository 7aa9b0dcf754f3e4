import {DefaultTheme} from '@react-navigation/native';
import type {Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '../providers/ThemeProvider';

/** Colours the native stack, which is visible behind the screens during a transition. */
export function useNavigationTheme(): Theme {
  const {colors, isDark} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );
}
