import React, {createContext, useContext, useMemo} from 'react';
import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {darkColors, lightColors} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

const ThemeContext = createContext<Theme>({colors: lightColors, isDark: false});

interface ThemeProviderProps {
  preference?: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({
  preference = 'system',
  children,
}: ThemeProviderProps): React.JSX.Element {
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(
    () => ({colors: isDark ? darkColors : lightColors, isDark}),
    [isDark],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
