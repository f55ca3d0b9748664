import { useMutation } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import { FONT_ASSETS } from "@/constants/font-assets";
import { useServices } from "@/hooks/services/use-services";
import { reportUnexpectedError } from "@/services/errors/errors";

type Startup = { isSuccess: boolean; isError: boolean; startApp: () => void };

/** Loads the fonts and the stored state on mount, then starts the first sync. */
export function useStartup(): Startup {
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
  return { isSuccess, isError, startApp };
}
