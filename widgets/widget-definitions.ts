import { t } from "@lovesprig/locales";

export const WIDGET_KINDS = ["note", "date"] as const;

/** The Swift struct on iOS and the receiver class on Android. Changing one removes the widget from home screens. */
const WIDGET_NAMES = { note: "NoteWidget", date: "DateWidget" };

/** The system's widget picker shows `label` and `description`. */
export type WidgetDefinition = { name: string; label: string; description: string };

export function getWidgetDefinition(kind: (typeof WIDGET_KINDS)[number]): WidgetDefinition {
  return {
    name: WIDGET_NAMES[kind],
    label: t(`widgets.picker.${kind}.label`),
    description: t(`widgets.picker.${kind}.description`),
  };
}
