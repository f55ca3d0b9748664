import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { ErrorScreen } from "@/components/ui/error-screen";
import { useStartup } from "@/hooks/sync/use-startup";

type StartupBoundaryProps = { children: ReactNode };

/** Keeps the splash screen up until the fonts and the stored state are loaded, then starts the first sync. */
export function StartupBoundary({ children }: StartupBoundaryProps): ReactNode {
  const { isSuccess, isError, startApp } = useStartup();

  if (isSuccess) return children;
  if (!isError) return null;
  return (
    <ErrorScreen title={t("common.startupErrorTitle")} message={t("common.startupErrorMessage")} onRetry={startApp} />
  );
}
