import type { ReactNode } from "react";

import { PAIRED_LOGINS, PREMIUM_LOGINS, UNPAIRED_LOGINS } from "../test-logins";

const LOGINS_BY_GROUP = { Couple: PAIRED_LOGINS, Premium: PREMIUM_LOGINS, Unpaired: UNPAIRED_LOGINS };

type LoginButtonsProps = { activeUsername: string | null; onSignIn: (username: string) => void };

export function LoginButtons({ activeUsername, onSignIn }: LoginButtonsProps): ReactNode {
  return (
    <div className="card">
      <h2>Sign in as</h2>
      {Object.entries(LOGINS_BY_GROUP).map(([group, logins]) => (
        <div key={group} className="row logins">
          <span>{group}</span>
          {logins.map(({ username, displayName }) => (
            <button
              key={username}
              aria-label={`Sign in as ${displayName}`}
              aria-pressed={username === activeUsername}
              // Signing in again would delete the phone's unsent notes.
              onClick={() => username !== activeUsername && onSignIn(username)}
            >
              {displayName}
            </button>
          ))}
        </div>
      ))}
    </div>
  );
}
