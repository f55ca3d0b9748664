import { createStoredPlant, evaluatePlant, type Plant, WIDGET_STYLES } from "@lovesprig/core";

import type { WidgetKind, WidgetSnapshot } from "@/services/platform";
import { SIGNED_OUT_SNAPSHOT } from "@/services/storage/widget-snapshot";
import { designWidget, type WidgetTarget } from "@/widgets/design-widget";
import { FAMILY_SIZES, getWidgetDefinition, WIDGET_KINDS } from "@/widgets/widget-definitions";
import type { WidgetElement, WidgetLayout } from "@/widgets/widget-layout";

export const TODAY = "2027-04-11";
export const NOW = new Date(`${TODAY}T12:00:00Z`);
export const NOTE_ID = "3b241101-e2bb-4255-8caf-4136c566a962";
export const IMAGE_URI = "file:///shared/note.webp";
export const PLANT: Plant = {
  ...evaluatePlant(createStoredPlant(NOW), NOW),
  stage: "young",
  health: 42,
  streakDays: 3,
  streakExpiresAt: "2027-04-13T00:00:00.000Z",
};
export const MARKUP = '<b>"${x}" \\n **x** 👩‍❤️‍👨';

export function createSnapshot(overrides: Partial<WidgetSnapshot> = {}): WidgetSnapshot {
  return {
    ...SIGNED_OUT_SNAPSHOT,
    accountState: "paired",
    senderName: "Noah",
    noteId: NOTE_ID,
    latestImagePath: `widget/${NOTE_ID}.webp`,
    receivedAt: `${TODAY}T08:00:00.000Z`,
    noteFraming: { kind: "drawing", paperColor: "#FFDFE9" },
    plant: PLANT,
    nextMilestoneTitle: "First date",
    milestoneDate: "2027-01-01",
    daysCount: 100,
    ...overrides,
  };
}

export function createLayout(
  kind: WidgetKind,
  overrides: Partial<WidgetSnapshot> = {},
  target: Partial<WidgetTarget> = {},
  now = NOW,
) {
  const snapshot = createSnapshot(overrides);
  return designWidget(
    { snapshot, imageUri: snapshot.latestImagePath && IMAGE_URI, now, timeZone: "UTC" },
    { kind, scheme: "light", size: FAMILY_SIZES[target.family ?? "systemSmall"], ...target },
  );
}

export const WIDGET_STATES = {
  typical: {},
  photo: { noteFraming: { kind: "photo", captionX: 0.5, captionY: 0.9 }, furtherNoteCount: 2 },
  extreme: {
    senderName: MARKUP,
    nextMilestoneTitle: MARKUP,
    furtherNoteCount: 250,
    milestoneDate: "1900-01-01",
    plant: { ...PLANT, name: MARKUP, health: 0, streakDays: 1200 },
  },
  hidden: { isNoteHidden: true, milestoneDate: "2027-04-12" },
  empty: { noteId: null, latestImagePath: null, milestoneDate: null, plant: null },
  unpaired: { ...SIGNED_OUT_SNAPSHOT, accountState: "unpaired" },
  signedOut: SIGNED_OUT_SNAPSHOT,
} satisfies Record<string, Partial<WidgetSnapshot>>;

/** Every widget in every family and state; the styles alternate. */
export const WIDGET_CASES = WIDGET_KINDS.flatMap((kind) =>
  getWidgetDefinition(kind).families.flatMap((family) =>
    Object.entries(WIDGET_STATES).map(([stateName, overrides], index) => ({
      name: `the ${stateName} ${family} ${kind} widget`,
      family,
      layout: createLayout(kind, { ...overrides, style: WIDGET_STYLES[index % WIDGET_STYLES.length]! }, { family }),
    })),
  ),
);

export function listElements<Type extends WidgetElement["type"]>({ areas }: WidgetLayout, ...types: Type[]) {
  return areas
    .flatMap(({ elements }) => elements)
    .filter((element): element is WidgetElement & { type: Type } => types.includes(element.type as Type));
}

export function listTextSpans(layout: WidgetLayout) {
  return listElements(layout, "label").flatMap(({ spans }) => spans.filter((span) => "text" in span));
}

export function listTexts(layout: WidgetLayout) {
  return listTextSpans(layout).map(({ text }) => text);
}

export type LayoutNode = { type: string; props: Record<string, any>; children?: LayoutNode[] };

/** Returns the nodes of `type` in document order. iOS trees hold children in `props`, Android trees beside it. */
export function findNodes(node: LayoutNode, type: string): LayoutNode[] {
  const children: LayoutNode[] = [node.children ?? node.props.children].flat().filter(Boolean);
  return [...(node.type === type ? [node] : []), ...children.flatMap((child) => findNodes(child, type))];
}
