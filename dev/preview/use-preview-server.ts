import { useCallback, useEffect, useState } from "react";

import { DEV_ROUTES, type PreviewState } from "../dev-routes";

type PreviewServer = {
  state: PreviewState | null;
  /** Whether the most recent request failed. */
  hasFailed: boolean;
  /** A `body` makes it a POST. Resolves to the new state, or to null on a failure. */
  sendRequest: (path: string, body?: object) => Promise<PreviewState | null>;
};

async function fetchState(path: string, body?: object): Promise<PreviewState> {
  const headers = { "Content-Type": "application/json" };
  const response = await fetch(path, body && { method: "POST", headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${path} returned status ${response.status}`);
  return response.json();
}

export function usePreviewServer(): PreviewServer {
  const [state, setState] = useState<PreviewState | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const sendRequest = useCallback(
    (path: string, body?: object) =>
      fetchState(path, body)
        .catch(() => null)
        .then((nextState) => {
          if (nextState) setState(nextState);
          setHasFailed(!nextState);
          return nextState;
        }),
    [],
  );
  useEffect(() => void sendRequest(DEV_ROUTES.preview), [sendRequest]);
  return { state, hasFailed, sendRequest };
}
