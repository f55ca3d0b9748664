import { type ReactNode, useSyncExternalStore } from "react";

import type { DeviceSettings } from "../browser/phone-protocol";

/** With the bezel. The screen inside is the safe area of a 390×844 phone. */
const FRAME_SIZE = { width: 410, height: 817 };
/** What the header, the panels and the gaps take of the window. */
const RESERVED_SIZE = { width: 580, height: 72 };
const MIN_SCALE = 0.6;

const ICON_PATHS = {
  airplane: "M19 7q0-1.2-2-1.2h-3.5L9 0H7l2.3 5.8H5.5L4 4H2.5l1 3-1 3H4l1.5-1.8h3.8L7 14h2l4.5-5.8H17q2 0 2-1.2",
  signal: "M1 9h3v4H1zM6 7h3v6H6zM11 4h3v9h-3zM16 1h3v12h-3z",
  battery: "M28 2h14q3 0 3 3h1.5v4H45q0 3-3 3H28q-3 0-3-3V5q0-3 3-3",
};

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener("resize", listener);
  return () => window.removeEventListener("resize", listener);
}

function getFittingScale(): number {
  const heightScale = (innerHeight - RESERVED_SIZE.height) / FRAME_SIZE.height;
  const widthScale = (innerWidth - RESERVED_SIZE.width) / (2 * FRAME_SIZE.width);
  return Math.max(MIN_SCALE, Math.min(1, heightScale, widthScale));
}

type PhoneFrameProps = { now: Date; settings: DeviceSettings; children: ReactNode };

export function PhoneFrame({ now, settings: { timeZone, isAirplaneMode }, children }: PhoneFrameProps): ReactNode {
  const scale = useSyncExternalStore(subscribeToResize, getFittingScale);
  return (
    <div className="phone-slot" style={{ width: FRAME_SIZE.width * scale, height: FRAME_SIZE.height * scale }}>
      <div className="phone" style={{ ...FRAME_SIZE, transform: `scale(${scale})` }}>
        <div className="status-bar" aria-hidden>
          {now.toLocaleTimeString("en-US", { timeZone: timeZone ?? undefined, timeStyle: "short" })}
          <svg width="47" height="14" fill="currentColor">
            <path d={isAirplaneMode ? ICON_PATHS.airplane : ICON_PATHS.signal} />
            <path d={ICON_PATHS.battery} />
          </svg>
        </div>
        {children}
      </div>
    </div>
  );
}
