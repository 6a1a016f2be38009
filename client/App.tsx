import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppErrorScreen } from "@/components/app/AppErrorScreen";
import { LaunchGate } from "@/components/app/LaunchGate";
import { QueryProvider } from "@/components/app/QueryProvider";
import { AppLockGate } from "@/components/appLock/AppLockGate";
import { ConfirmationProvider } from "@/components/ui/ConfirmationProvider";
import { ToastProvider } from "@/components/ui/ToastProvider";
import { COLORS } from "@/constants/theme";
import { ColorSchemeContext } from "@/contexts/ColorSchemeContext";
import { ServicesContext } from "@/contexts/ServicesContext";
import { useAppFonts } from "@/hooks/app/useAppFonts";
import { AppNavigator } from "@/navigation/AppNavigator";
import type { Services } from "@/types/services";

export function App({ services }: { services: Services }): ReactElement | null {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const backgroundColor = COLORS[colorScheme].background;
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ColorSchemeContext value={colorScheme}>
            <ServicesContext value={services}>
              <QueryProvider>
                <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                  <LaunchGate>
                    <AppLockGate>
                      <ToastProvider>
                        <ConfirmationProvider>
                          <AppNavigator />
                        </ConfirmationProvider>
                      </ToastProvider>
                    </AppLockGate>
                  </LaunchGate>
                </ErrorBoundary>
              </QueryProvider>
            </ServicesContext>
          </ColorSchemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RenderErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <AppErrorScreen error={error} onRetry={resetErrorBoundary} />;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
