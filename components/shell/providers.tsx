import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useColors } from '../../hooks/use-colors';
import { SheetHost } from '../ui/sheet';
import { Toasts } from '../ui/toasts';

export function Providers({ children }: { children: ReactNode }) {
  const { background, ink, rule, cochineal } = useColors();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    background,
    card: background,
    text: ink,
    border: rule,
    primary: cochineal,
  };

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...base, colors }}>
          <StatusBar />
          <SheetHost>{children}</SheetHost>
          <Toasts />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
