import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { BaseLayer } from './modalLayers';
import { createPaperTheme } from './paperTheme';
import { useTheme } from './theme';
import { ToastHost } from './ToastHost';

const FONT_SOURCES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

interface UiProviderProps {
  children: ReactNode;
  /** Covers the children, sheets and toasts, which stay mounted. */
  overlay?: ReactNode;
}

/** Provides gestures, safe areas, keyboard handling, the theme, sheets and toasts. */
export function UiProvider({ children, overlay }: UiProviderProps): ReactNode {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error the app renders in the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <View aria-hidden={Boolean(overlay)} collapsable={false} style={{ flex: 1 }}>
              <BottomSheetModalProvider>
                <BaseLayer>{children}</BaseLayer>
              </BottomSheetModalProvider>
              <ToastHost />
            </View>
            {overlay ? (
              <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.background }]}>
                {overlay}
              </View>
            ) : null}
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
