import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { LockBoundary } from "@/components/privacy/lock-boundary";
import { ErrorScreenBoundary } from "@/components/ui/error-screen";
import { RepeatedTapBlocker } from "@/components/ui/input-blocker";
import { ToastHost } from "@/components/ui/toast";
import { useLinkRouting } from "@/hooks/invitations/use-link-routing";
import { ServicesProvider } from "@/hooks/services/services-provider";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { Services } from "@/services/create-services";

import { RootNavigator } from "./navigation/root-navigator";
import { StartupBoundary } from "./startup-boundary";

function AppContent(): ReactNode {
  useLinkRouting();
  return (
    <LockBoundary>
      <ErrorScreenBoundary>
        <RootNavigator />
      </ErrorScreenBoundary>
    </LockBoundary>
  );
}

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView style={useStyles().root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <StatusBar style="auto" />
            <ToastHost>
              <StartupBoundary>
                <AppContent />
              </StartupBoundary>
            </ToastHost>
            <RepeatedTapBlocker />
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((colors) => ({ root: { flex: 1, backgroundColor: colors.background } }));
