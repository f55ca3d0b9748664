import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, realpathSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const REPOSITORY_DIRECTORY = path.join(__dirname, "..");

/** Throws if the command fails. */
export function runCommand(command: string, parameters: string[], workingDirectory = REPOSITORY_DIRECTORY): void {
  execFileSync(command, parameters, {
    cwd: workingDirectory,
    stdio: "inherit",
    env: { ...process.env, CI: "true", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** The directory is deleted when the process exits. */
export function createScratchDirectory(): string {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), "lovesprig-check-")));
  process.once("exit", () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function findFiles(directory: string, extension = ""): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => path.join(directory, filePath))
    .sort();
}
