import { useEffect, useState } from "react";

import { useClock } from "@/hooks/device/use-clock";
import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { WidgetSource } from "@/widgets/design-widget";

/** The URI is empty while it is being resolved, so that the empty state does not flash before a note. */
function useDocumentUri(path: string | null): string | null {
  const { documentFiles } = useServices().platform;
  const [file, setFile] = useState<{ path: string; uri: string | null } | null>(null);
  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    documentFiles.getFileUri(path).then((uri) => isCurrent && setFile({ path, uri }), reportUnexpectedError);
    return () => {
      isCurrent = false;
    };
  }, [documentFiles, path]);
  if (path === null) return null;
  return file?.path === path ? file.uri : "";
}

/** What the widgets show now. */
export function useWidgetSource(): WidgetSource {
  const snapshot = useStore(useServices().widgetSnapshot);
  const imageUri = useDocumentUri(snapshot.latestImagePath);
  const { now, timeZone } = useClock();
  return { snapshot, imageUri, now, timeZone };
}
