import { Router } from "express";

import { createNotFoundError } from "../errors";
import type { Context } from "../lib/context";
import { loadPageAssets } from "../lib/pages/page-assets";
import { DOCUMENT_NAMES, PAGE_SECURITY_POLICY, type PageName } from "../lib/pages/page-layout";
import { renderPage } from "../lib/pages/pages";
import { getChosenLanguage, negotiateTranslator } from "../middleware/request-locale";

function createPageRouter({ config }: Context, name: PageName): Router {
  return Router().get("/", async (request, response) => {
    // A trailing slash would break the page's relative URLs.
    if (/^[^?]*\/(\?|$)/.test(request.originalUrl)) return response.redirect(`../${name}`);
    const options = {
      ...config.pages,
      ...negotiateTranslator(request, response),
      chosenLanguage: getChosenLanguage(request),
    };
    response.set("Content-Security-Policy", PAGE_SECURITY_POLICY).send(await renderPage(options, name));
  });
}

function createAssetRouter(): Router {
  const assets = loadPageAssets();
  return Router().get("/:name", ({ params: { name } }, response) => {
    const bytes = assets.get(name);
    if (!bytes) throw createNotFoundError("asset", "name");
    response.set("Cache-Control", "public, max-age=86400").type(name).send(bytes);
  });
}

/** iOS saves an app's passwords only for a domain that names the app in this file. */
function createSiteAssociationRouter({ config: { pages } }: Context): Router {
  return Router().get("/apple-app-site-association", (_request, response) => {
    response.json({ webcredentials: { apps: pages.iosAppId ? [pages.iosAppId] : [] } });
  });
}

/** The routers that a browser uses. They need neither a token nor the database. */
export function createPageRouters(context: Context): { path: string; router: Router }[] {
  return [
    ...(["join", ...DOCUMENT_NAMES] as const).map((name) => ({
      path: `/${name}`,
      router: createPageRouter(context, name),
    })),
    { path: "/page-assets", router: createAssetRouter() },
    { path: "/.well-known", router: createSiteAssociationRouter(context) },
  ];
}
