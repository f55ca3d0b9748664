import { DAY_MS, HOUR_MS, SECOND_MS } from "@lovesprig/core";
import { useCallback, useEffect, useState, type ReactNode } from "react";

import { PhoneSection } from "./phone-section";
import { usePreviewServer } from "./use-preview-server";
import { DEV_ROUTES } from "../dev-routes";

const PHONE_NAMES = ["Left phone", "Right phone"];
const CLOCK_STEPS_MS = { "+1 hour": HOUR_MS, "+1 day": DAY_MS, "+1 week": 7 * DAY_MS };

function useRealTimeMs(): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return timeMs;
}

export function Preview(): ReactNode {
  const { state, hasFailed, sendRequest } = usePreviewServer();
  const now = new Date(useRealTimeMs() + (state?.clockOffsetMs ?? 0));
  const [linksByOrigin, setLinksByOrigin] = useState<Record<string, string | null>>({});
  const recordInvitation = useCallback(
    (origin: string, link: string | null) => setLinksByOrigin((links) => ({ ...links, [origin]: link })),
    [],
  );
  return (
    <>
      <header>
        <h1>
          <img src="icon.png" alt="" />
          Lovesprig <span>preview</span>
        </h1>
        {hasFailed && <p role="alert">The request failed. Check that npm run dev is still running.</p>}
        <div role="group" aria-label="Clock of both phones and the server" className="clock">
          <time dateTime={now.toISOString()}>
            {now.toLocaleString("en-US", {
              weekday: "short",
              day: "numeric",
              month: "short",
              hour: "numeric",
              minute: "2-digit",
            })}
          </time>
          {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
            <button key={label} onClick={() => sendRequest(DEV_ROUTES.clock, { durationMs })}>
              {label}
            </button>
          ))}
        </div>
      </header>
      <main>
        {state?.phoneOrigins.map((origin, index) => (
          <PhoneSection
            key={origin}
            name={PHONE_NAMES[index]!}
            origin={origin}
            now={now}
            clockOffsetMs={state.clockOffsetMs}
            otherInvitationLink={linksByOrigin[state.phoneOrigins[1 - index]!] ?? null}
            onInvitationChange={recordInvitation}
            restoreLogin={(username) => sendRequest(DEV_ROUTES.testLogin, { username })}
          />
        ))}
      </main>
    </>
  );
}
