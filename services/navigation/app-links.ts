import { idSchema } from "@lovesprig/core";

const URL_PREFIX = "lovesprig://";
const TAB_NAMES = ["home", "garden", "dates"] as const;

export type LinkedTab = (typeof TAB_NAMES)[number];

/** A null `noteId` means the partner's latest note, for a widget that refreshes without the app. */
export type AppLink =
  | { target: LinkedTab }
  | { target: "together" }
  | { target: "note"; noteId: string | null }
  | { target: "canvas"; cardId?: string };

export function formatAppLink(link: AppLink): string {
  if (link.target === "canvas" && link.cardId) return `${URL_PREFIX}canvas/${link.cardId}`;
  return URL_PREFIX + (link.target === "note" ? `notes/${link.noteId ?? "latest"}` : link.target);
}

/** Any app can open the scheme, so an unknown path or a malformed id gives null. */
export function parseAppLink(url: string): AppLink | null {
  if (!url.startsWith(URL_PREFIX)) return null;
  const [section, id] = url.slice(URL_PREFIX.length).split(/[/?#]/);
  const target = TAB_NAMES.find((name) => name === section);
  if (target) return { target };
  if (section === "canvas") return { target: "canvas", cardId: id || undefined };
  if (section === "together") return { target: "together" };
  if (section !== "notes") return null;
  const result = idSchema.safeParse(id);
  return result.success || id === "latest" ? { target: "note", noteId: result.data ?? null } : null;
}
