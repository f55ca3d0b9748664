import { WIDGET_STYLES } from "@lovesprig/core";

import type { WidgetSnapshot } from "@/services/platform";
import { SIGNED_OUT_SNAPSHOT } from "@/services/storage/widget-snapshot";
import { createWidgetProps } from "@/widgets/widget-props";

export const TODAY = "2027-04-11";
export const NOTE_ID = "3b241101-e2bb-4255-8caf-4136c566a962";
export const IMAGE_URI = "file:///shared/note.webp";

export function createSnapshot(overrides: Partial<WidgetSnapshot> = {}): WidgetSnapshot {
  return {
    accountState: "paired",
    style: "classic",
    senderName: "Noah",
    noteId: NOTE_ID,
    latestImagePath: `widget/${NOTE_ID}.webp`,
    receivedAt: `${TODAY}T08:00:00.000Z`,
    nextMilestoneTitle: "First date",
    milestoneDate: "2027-01-01",
    daysCount: 100,
    ...overrides,
  };
}

const UNPAIRED = { ...SIGNED_OUT_SNAPSHOT, accountState: "unpaired" } as const;
const MARKUP = '<b>"${x}" \\n **نور** 👩‍❤️‍👨';

const STATES = [
  ["note", "a note", {}, ["Noah"], `notes/${NOTE_ID}`],
  ["note", "markup in the name", { senderName: MARKUP }, [MARKUP], `notes/${NOTE_ID}`],
  ["note", "no note", { noteId: null }, ["No notes yet", "Notes from Noah will appear here"], "home"],
  ["note", "no partner", UNPAIRED, ["Pair up", "to see your partner’s notes here"], "home"],
  ["note", "no session", SIGNED_OUT_SNAPSHOT, ["Sign in", "to see your partner’s notes here"], "home"],
  ["date", "a past date", {}, ["First date", "100", "days since"], "dates"],
  ["date", "today's date", { milestoneDate: TODAY }, ["First date", "Today"], "dates"],
  ["date", "a future date", { milestoneDate: "2027-04-12" }, ["First date", "in", "1", "day"], "dates"],
  ["date", "markup in the title", { nextMilestoneTitle: MARKUP }, [MARKUP, "100", "days since"], "dates"],
  ["date", "no date", { milestoneDate: null }, ["No dates yet", "Add your first date"], "dates"],
  ["date", "no partner", UNPAIRED, ["Pair up", "to count your days together"], "home"],
  ["date", "no session", SIGNED_OUT_SNAPSHOT, ["Sign in", "to count your days together"], "home"],
] as const;

/** Every state of both widgets in every style, with what each layout is expected to show. */
export const WIDGET_CASES = WIDGET_STYLES.flatMap((style) =>
  STATES.map(([kind, stateName, overrides, expectedTexts, linkPath]) => {
    const snapshot = createSnapshot({ ...overrides, style });
    const imageUri = snapshot.noteId && IMAGE_URI;
    return {
      name: `the ${style} ${kind} widget with ${stateName}`,
      props: createWidgetProps(snapshot, { today: TODAY, imageUri })[kind],
      style,
      expectedTexts,
      expectedImageUris: kind === "note" && imageUri ? [imageUri] : [],
      expectedUrl: `lovesprig://${linkPath}`,
    };
  }),
);

export type LayoutNode = { type: string; props: Record<string, any>; children?: LayoutNode[] };

/** Returns the nodes of `type` in document order. iOS trees hold children in `props`, Android trees beside it. */
export function findNodes(node: LayoutNode, type: string): LayoutNode[] {
  const children: LayoutNode[] = [node.children ?? node.props.children].flat().filter(Boolean);
  return [...(node.type === type ? [node] : []), ...children.flatMap((child) => findNodes(child, type))];
}
