import { t } from "@lovesprig/locales";

export const WIDGET_KINDS = ["note", "plant", "date"] as const;

/** WidgetKit's families, with their sizes in points on a 390-point iPhone. Previews use these sizes. */
export const FAMILY_SIZES = {
  systemSmall: { width: 158, height: 158 },
  systemMedium: { width: 338, height: 158 },
  systemLarge: { width: 338, height: 354 },
  accessoryCircular: { width: 72, height: 72 },
  accessoryRectangular: { width: 160, height: 72 },
  accessoryInline: { width: 234, height: 26 },
};
export type WidgetFamily = keyof typeof FAMILY_SIZES;

/** The smallest width and height of an Android widget, in dp: two cells. */
export const MIN_ANDROID_SIDE = 110;

const LOCK_SCREEN_FAMILIES = ["accessoryCircular", "accessoryRectangular", "accessoryInline"] as const;
export type LockScreenFamily = (typeof LOCK_SCREEN_FAMILIES)[number];

/** `name` is the Swift struct on iOS and the receiver class on Android. Changing it removes the widget from home screens. */
const DECLARATIONS = {
  note: { name: "NoteWidget", families: ["systemSmall", "systemMedium", "systemLarge"] },
  plant: { name: "PlantWidget", families: ["systemSmall", "systemMedium", ...LOCK_SCREEN_FAMILIES] },
  date: { name: "DateWidget", families: ["systemSmall", "systemMedium", ...LOCK_SCREEN_FAMILIES] },
} as const;

/** The system's widget picker shows `label` and `description`. */
export type WidgetDefinition = { name: string; families: readonly WidgetFamily[]; label: string; description: string };

export function getWidgetDefinition(kind: keyof typeof DECLARATIONS): WidgetDefinition {
  return {
    ...DECLARATIONS[kind],
    label: t(`widgets.picker.${kind}.label`),
    description: t(`widgets.picker.${kind}.description`),
  };
}

export function findWidgetKind(name: string): keyof typeof DECLARATIONS | undefined {
  return WIDGET_KINDS.find((kind) => DECLARATIONS[kind].name === name);
}

export function isLockScreenFamily(family: WidgetFamily | undefined): family is LockScreenFamily {
  return LOCK_SCREEN_FAMILIES.some((candidate) => candidate === family);
}
