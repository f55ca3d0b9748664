import type { ReactNode } from "react";

import type { SharedFile, SystemRequest } from "../browser/phone-protocol";

const VISIBLE_REQUEST_COUNT = 3;

type SystemRequestListProps = { requests: SystemRequest[]; onSaveFile: (file: SharedFile) => void };

function describeRequest(request: SystemRequest): string {
  switch (request.type) {
    case "shareText":
      return `Shared: ${request.text}`;
    case "shareFile":
      return `Shared ${request.fileName}`;
    case "saveToPhotos":
      return `Saved ${request.fileName} to Photos`;
    case "openWebPage":
      return `Opened ${new URL(request.url).pathname} in the browser`;
    case "openSettings":
      return "Opened the system settings";
    case "requestBatteryExemption":
      return "Asked for a battery exemption";
    case "pinWidget":
      return `Asked to pin the ${request.kind} widget`;
  }
}

/** Lists what would have opened system UI on a phone, newest first. */
export function SystemRequestList({ requests, onSaveFile }: SystemRequestListProps): ReactNode {
  if (requests.length === 0) return null;
  return (
    <div className="card requests" role="log">
      <h2>System requests</h2>
      {[...requests.entries()]
        .slice(-VISIBLE_REQUEST_COUNT)
        .reverse()
        .map(([index, request]) => (
          <div key={index} className="row">
            <span>{describeRequest(request)}</span>
            {request.type === "openWebPage" && (
              <button onClick={() => window.open(request.url, "_blank", "noopener")}>View</button>
            )}
            {"uri" in request && <button onClick={() => onSaveFile(request)}>Save</button>}
          </div>
        ))}
    </div>
  );
}
