import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ui';
import { useConnectivityReports } from '@/data/api/connectivity';
import { dark, usePalette, useTypefaceReady, type Palette } from '@/theme';

/** What every screen stands on: fonts, colours, gestures, sheets and toasts. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  useConnectivityReports();
  if (!useTypefaceReady()) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.canvas }}>
      <ThemeProvider value={navigationTheme(palette)}>
        <StatusBar style="auto" />
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

function navigationTheme(palette: Palette): Theme {
  return {
    ...(palette === dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.accent,
      background: palette.canvas,
      card: palette.canvas,
      text: palette.text,
      border: palette.divider,
      notification: palette.accent,
    },
  };
}
