import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, quietTheme } from '../config/theme';
import { useDimmedScreen } from '../device/useDimmedScreen';
import { ThemeContext } from '../hooks/useTheme';
import { useAppSelector } from '../store/hooks';
import { selectIsQuiet } from '../store/slices/eventsSlice';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const preference = useAppSelector((state) => state.preferences.theme);
  const isQuiet = useAppSelector(selectIsQuiet);
  const isForeground = useAppSelector((state) => state.connection.foregroundSince !== null);
  const scheme = preference === 'system' ? systemScheme : preference;
  const everydayTheme = scheme === 'dark' ? darkTheme : lightTheme;
  const theme = isQuiet ? quietTheme : everydayTheme;

  // iOS restores the brightness when the phone is locked, so each return dims it again.
  useDimmedScreen(isQuiet && isForeground);
  useEffect(() => void setBackgroundColorAsync(theme.page), [theme.page]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
