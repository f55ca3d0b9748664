import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { RepeatedTapBlocker } from "@/components/ui/input-blocker";
import { ToastHost } from "@/components/ui/toast";
import { ServicesContext } from "@/hooks/use-services";
import { createStylesHook } from "@/hooks/use-theme";
import type { Services } from "@/services/create-services";

import { RootNavigator } from "./navigation/root-navigator";
import { StartupBoundary } from "./startup-boundary";

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView style={useStyles().root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <StatusBar style="auto" />
              <ToastHost>
                <StartupBoundary>
                  <RootNavigator />
                </StartupBoundary>
              </ToastHost>
              <RepeatedTapBlocker />
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((colors) => ({ root: { flex: 1, backgroundColor: colors.background } }));
