import { build } from "esbuild";
import { Router } from "express";
import path from "node:path";

const PREVIEW_DIRECTORY = path.resolve(__dirname, "../preview");
const ASSETS_DIRECTORY = path.resolve(__dirname, "../../assets");

/** Bundles dev/preview in memory, and returns the router that serves it. */
export async function createPreviewPageRouter(): Promise<Router> {
  const { outputFiles } = await build({
    absWorkingDir: PREVIEW_DIRECTORY,
    entryPoints: [
      "index.html",
      "main.tsx",
      "style.css",
      { in: path.join(ASSETS_DIRECTORY, "images/icon.png"), out: "icon" },
    ],
    loader: { ".html": "copy", ".png": "copy", ".ttf": "file" },
    jsx: "automatic",
    bundle: true,
    minify: true,
    outdir: "dist",
    write: false,
  });
  const router = Router();
  for (const file of outputFiles) {
    const name = path.basename(file.path);
    router.get(name === "index.html" ? "/" : `/${name}`, (_request, response) => {
      response.type(path.extname(name)).send(Buffer.from(file.contents));
    });
  }
  return router;
}
