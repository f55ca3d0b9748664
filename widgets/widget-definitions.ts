/**
 * `name` is the Swift struct on iOS and the receiver class on Android; changing it removes the widget from home
 * screens. The system's widget picker and the guide show `label` and `description`.
 */
export const WIDGET_DEFINITIONS = {
  note: { name: "NoteWidget", label: "Latest note", description: "Your partner’s newest drawing or photo." },
  date: { name: "DateWidget", label: "Important date", description: "Counts the days since or until your date." },
} as const;

export const WIDGET_KINDS = ["note", "date"] as const;
