import React, {createContext, useEffect, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {LaunchScreen} from '../components/LaunchScreen';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {useInspectionStore} from './StorageProvider';
import {THEME_PREFERENCES, ThemeProvider} from './ThemeProvider';
import type {ThemePreference} from './ThemeProvider';

interface ThemeChoice {
  preference: ThemePreference;
  /** Applies `preference` at once, and rejects when it could not be stored. */
  setPreference(preference: ThemePreference): Promise<void>;
}

const ThemeChoiceContext = createContext<ThemeChoice | null>(null);

/** Applies the theme chosen in Settings. It waits for the read, so no other theme flashes. */
export function StoredThemeProvider({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  const store = useInspectionStore();
  const [preference, setPreference] = useState<ThemePreference | null>(null);

  useEffect(() => {
    store.getPreference('theme').then(
      storedValue =>
        setPreference(
          THEME_PREFERENCES.find(value => value === storedValue) ?? 'system',
        ),
      () => setPreference('system'),
    );
  }, [store]);

  const choice = useMemo(
    (): ThemeChoice | null =>
      preference && {
        preference,
        setPreference(value) {
          setPreference(value);
          return store.setPreference('theme', value);
        },
      },
    [preference, store],
  );

  if (!choice) {
    return <LaunchScreen />;
  }
  return (
    <ThemeChoiceContext value={choice}>
      <ThemeProvider preference={choice.preference}>{children}</ThemeProvider>
    </ThemeChoiceContext>
  );
}

export function useThemePreference(): ThemeChoice {
  return useRequiredContext(ThemeChoiceContext, 'StoredThemeProvider');
}
