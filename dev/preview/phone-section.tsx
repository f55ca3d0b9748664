import { type ReactNode, useCallback, useEffect, useRef, useState } from "react";

import { DeviceControls } from "./device-controls";
import { LoginButtons } from "./login-buttons";
import { PhoneFrame } from "./phone-frame";
import { SystemRequestList } from "./system-request-list";
import {
  DEFAULT_DEVICE_SETTINGS,
  type DeviceSettings,
  type DeviceState,
  getPhoneUrl,
  type PhoneCommand,
} from "../browser/phone-protocol";
import type { PreviewState } from "../dev-routes";

type PhoneSectionProps = {
  name: string;
  origin: string;
  now: Date;
  /** The server's offset, which the phone follows. */
  clockOffsetMs: number;
  /** The link in the QR code that the other phone shows. */
  otherInvitationLink: string | null;
  onInvitationChange: (origin: string, link: string | null) => void;
  /** Resolves to null unless the test login is ready for use. */
  restoreLogin: (username: string) => Promise<PreviewState | null>;
};

/** One phone and its controls. The phone owns its settings; the controls show the state that it posts. */
export function PhoneSection({
  name,
  origin,
  now,
  clockOffsetMs,
  otherInvitationLink,
  onInvitationChange,
  restoreLogin,
}: PhoneSectionProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [state, setState] = useState<DeviceState | null>(null);
  const settings = state?.settings ?? DEFAULT_DEVICE_SETTINGS;
  const isReady = state !== null;
  const sendCommand = useCallback(
    (command: PhoneCommand) => frameRef.current?.contentWindow?.postMessage(command, origin),
    [origin],
  );

  useEffect(() => {
    const handleMessage = (event: MessageEvent<DeviceState>): void => {
      if (event.origin === origin && event.data.settings) setState(event.data);
    };
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [origin]);

  useEffect(() => {
    if (isReady && settings.clockOffsetMs !== clockOffsetMs)
      sendCommand({ type: "updateSettings", changes: { clockOffsetMs } });
  }, [isReady, settings.clockOffsetMs, clockOffsetMs, sendCommand]);

  const invitationLink = state?.invitationLink ?? null;
  useEffect(() => onInvitationChange(origin, invitationLink), [origin, invitationLink, onInvitationChange]);

  function updateSettings(changes: Partial<DeviceSettings>): void {
    // A controlled input reverts unless its state changes during the event.
    setState(state && { ...state, settings: { ...settings, ...changes } });
    sendCommand({ type: "updateSettings", changes });
  }

  async function signIn(username: string): Promise<void> {
    const previewState = await restoreLogin(username);
    if (!previewState) return;
    updateSettings({ isAppOpen: true, isAirplaneMode: false });
    sendCommand({ type: "signIn", credentials: { username, password: previewState.testLoginPassword } });
  }

  return (
    <section aria-label={name}>
      <fieldset className="panel" disabled={!isReady}>
        <LoginButtons activeUsername={state?.username ?? null} onSignIn={signIn} />
        {otherInvitationLink && (
          <div className="card">
            <button onClick={() => sendCommand({ type: "openLink", url: otherInvitationLink })}>
              Open the other phone’s invitation
            </button>
          </div>
        )}
        <DeviceControls settings={settings} onChange={updateSettings} />
        <SystemRequestList
          requests={state?.systemRequests ?? []}
          onSaveFile={(file) => sendCommand({ ...file, type: "saveFile" })}
        />
      </fieldset>
      <PhoneFrame now={now} settings={settings}>
        <iframe
          ref={frameRef}
          title={name}
          src={getPhoneUrl(origin, location.origin)}
          allow="clipboard-read; clipboard-write"
        />
      </PhoneFrame>
    </section>
  );
}
