export type WidgetDefinition = { name: string; label: string; description: string };

/**
 * `name` is the Swift struct on iOS and the receiver class on Android; changing it removes the widget from home
 * screens. The system's widget picker shows `label` and `description`.
 */
export const WIDGET_DEFINITIONS = {
  note: { name: "NoteWidget", label: "Latest note", description: "Your partner’s newest drawing or photo." },
  date: { name: "DateWidget", label: "Important date", description: "Counts the days since or until your date." },
} satisfies Record<string, WidgetDefinition>;

export const WIDGET_KINDS = ["note", "date"] as const;
