import { transformAsync } from "@babel/core";
import { build } from "esbuild";
import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const BINARY_PATH_BY_HOST: Record<string, string | undefined> = {
  "linux x64": "linux64-bin/hermes",
  "darwin x64": "osx-bin/hermes",
  "darwin arm64": "osx-bin/hermes",
  "win32 x64": "win64-bin/hermes.exe",
};
const BINARY_PATH = BINARY_PATH_BY_HOST[`${process.platform} ${process.arch}`];

/** Both exist in the app, whose Hermes is newer. */
const PRELUDE = `
  globalThis.console = { log: print };
  [Array, String].forEach(function (type) {
    Object.defineProperty(type.prototype, "at", {
      value: function (index) { return this[index < 0 ? this.length + index : index]; },
    });
  });
`;

export const IS_HERMES_AVAILABLE = BINARY_PATH !== undefined;

/** This release of Hermes lacks classes and block scopes, which the preset's default profile lowers. */
async function bundleForHermes(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    target: "es2018",
    supported: { bigint: true },
  });
  const preset = createRequire(__filename).resolve("@react-native/babel-preset");
  const result = await transformAsync(outputFiles[0]!.text, {
    filename: "bundle.js",
    configFile: false,
    babelrc: false,
    compact: false,
    presets: [
      [
        preset,
        {
          dev: false,
          enableBabelRuntime: false,
          disableImportExportTransform: true,
          unstable_transformProfile: "default",
        },
      ],
    ],
  });
  return PRELUDE + result!.code;
}

/** Runs the module at the absolute `entryPath` on the Hermes VM, which has no `Intl`. Resolves to its `console.log` output. */
export async function runOnHermes(entryPath: string): Promise<string> {
  if (!BINARY_PATH) throw new Error(`hermes-engine-cli has no binary for ${process.platform} ${process.arch}`);
  const directory = await mkdtemp(path.join(tmpdir(), "lovesprig-hermes-"));
  try {
    const bundlePath = path.join(directory, "bundle.js");
    await writeFile(bundlePath, await bundleForHermes(entryPath));
    const binaryPath = path.join(ROOT_DIRECTORY, "node_modules/hermes-engine-cli", BINARY_PATH);
    return (await promisify(execFile)(binaryPath, ["-O", "-w", bundlePath])).stdout;
  } finally {
    await rm(directory, { recursive: true });
  }
}
