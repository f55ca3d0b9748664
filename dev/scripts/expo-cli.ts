import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import path from "node:path";

export const DEV_DIRECTORY = path.resolve(__dirname, "..");

const OFFLINE_VARIABLES = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", BROWSER: "none" };

/** Runs Expo's CLI with dev/ as the working directory. Passed as an argument, dev/ can resolve to the release entry. */
export function spawnExpo(
  cliArguments: string[],
  stdio: SpawnOptions["stdio"],
  variables: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...OFFLINE_VARIABLES, ...variables },
    stdio,
  });
}
