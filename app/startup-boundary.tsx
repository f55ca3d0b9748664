import { useMutation } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { FONT_ASSETS } from "@/constants/font-assets";
import { useServices } from "@/hooks/use-services";
import { reportUnexpectedError } from "@/services/api/errors";

type StartupBoundaryProps = { children: ReactNode };

/** Keeps the splash screen up until the fonts and the stored state are loaded, then starts the first sync. */
export function StartupBoundary({ children }: StartupBoundaryProps): ReactNode {
  const { restoreState, sync } = useServices();
  const {
    mutate: startApp,
    isSuccess,
    isError,
  } = useMutation({
    mutationFn: () => Promise.all([loadAsync(FONT_ASSETS), restoreState()]),
    onSuccess: () => void sync.resumeDelivery(),
    onError: reportUnexpectedError,
    onSettled: () => SplashScreen.hide(),
  });
  useEffect(() => startApp(), [startApp]);

  if (isSuccess) return children;
  if (!isError) return null;
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState
          icon="leaf"
          title="Lovesprig couldn’t start"
          message="Your notes are safe. Check that your phone has some free space."
          action={{ label: "Try again", onPress: startApp }}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: "center" } });
