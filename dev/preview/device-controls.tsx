import type { ReactNode } from "react";

import type { DeviceSettings } from "../browser/phone-protocol";

const TIME_ZONES = { "Los Angeles": "America/Los_Angeles", Lisbon: "Europe/Lisbon", Tokyo: "Asia/Tokyo" };

type SwitchDefinition = {
  label: string;
  isOn: (settings: DeviceSettings) => boolean;
  getChanges: (isOn: boolean) => Partial<DeviceSettings>;
};

const SWITCHES: SwitchDefinition[] = [
  {
    label: "Airplane mode",
    isOn: (settings) => settings.isAirplaneMode,
    getChanges: (isOn) => ({ isAirplaneMode: isOn }),
  },
  {
    label: "Slow network",
    isOn: (settings) => settings.isNetworkSlow,
    getChanges: (isOn) => ({ isNetworkSlow: isOn }),
  },
  {
    label: "Deny photo access",
    isOn: (settings) => settings.deniedPhotoSources.length > 0,
    getChanges: (isOn) => ({ deniedPhotoSources: isOn ? ["camera", "gallery"] : [] }),
  },
  {
    label: "Deny notifications",
    isOn: (settings) => settings.isNotificationPermissionDenied,
    getChanges: (isOn) => ({ isNotificationPermissionDenied: isOn }),
  },
  {
    label: "Refuse purchases",
    isOn: (settings) => settings.purchaseResult === "refused",
    getChanges: (isOn) => ({ purchaseResult: isOn ? "refused" : "granted" }),
  },
  {
    label: "Large text",
    isOn: (settings) => settings.fontScale > 1,
    getChanges: (isOn) => ({ fontScale: isOn ? 2 : 1 }),
  },
  {
    label: "Android features",
    isOn: (settings) => settings.supportsInstantDelivery,
    getChanges: (isOn) => ({ supportsInstantDelivery: isOn, supportsWidgetPinning: isOn }),
  },
];

type DeviceControlsProps = { settings: DeviceSettings; onChange: (changes: Partial<DeviceSettings>) => void };

export function DeviceControls({ settings, onChange }: DeviceControlsProps): ReactNode {
  return (
    <div className="card">
      <h2>Phone</h2>
      <button onClick={() => onChange({ isAppOpen: !settings.isAppOpen })}>
        {settings.isAppOpen ? "Close app" : "Open app"}
      </button>
      {SWITCHES.map(({ label, isOn, getChanges }) => (
        <label key={label} className="row">
          <span>{label}</span>
          <input
            type="checkbox"
            role="switch"
            checked={isOn(settings)}
            onChange={({ target }) => onChange(getChanges(target.checked))}
          />
        </label>
      ))}
      <label className="row">
        <span>Time zone</span>
        <select value={settings.timeZone ?? ""} onChange={({ target }) => onChange({ timeZone: target.value || null })}>
          <option value="">Local</option>
          {Object.entries(TIME_ZONES).map(([city, timeZone]) => (
            <option key={timeZone} value={timeZone}>
              {city}
            </option>
          ))}
        </select>
      </label>
    </div>
  );
}
