import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-theme';
import { setPlatformScheme } from '@/services/platform-scheme';
import { useStored } from '@/store/hooks';
import { selectAppearance } from '../../appearance-slice';

export function SchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const choice = useStored(selectAppearance);
  const chosen = choice === 'automatic' ? undefined : choice;
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen ?? system;
  const { page } = PALETTES[scheme];
  const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => setPlatformScheme(chosen), [chosen]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: page } }}>
        {children}
      </ThemeProvider>
    </SchemeContext>
  );
}
