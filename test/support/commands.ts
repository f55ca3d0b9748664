import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

/** Runs an entry point of `server/src` in a child process, with only the given variables. */
export function startServerCommand(fileName: string, commandArguments: string[], variables: Record<string, string>) {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", path.resolve("server/src", fileName), ...commandArguments],
    {
      env: { NODE_ENV: "production", ...variables },
    },
  );
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => (output.stdout += chunk));
  child.stderr.on("data", (chunk) => (output.stderr += chunk));
  return { child, output, result: once(child, "close").then(([exitCode]) => ({ exitCode, ...output })) };
}
