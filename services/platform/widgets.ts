import type { CalendarDate, Instant, Plant, WidgetStyle } from "@lovesprig/core";
import type { Language } from "@lovesprig/locales";

export type WidgetKind = "note" | "plant" | "date";

/** How a note fills a widget of another shape. `captionX` and `captionY` are normalised to 0–1. */
export type NoteFraming =
  { kind: "drawing"; paperColor: string } | { kind: "photo"; captionX: number; captionY: number };

export type WidgetSnapshot = {
  accountState: "signedOut" | "unpaired" | "paired";
  style: WidgetStyle;
  /** The partner's display name; set even when there is no note. */
  senderName: string | null;
  noteId: string | null;
  /** A 768×960 WebP file, relative to the documents storage. Null until the note's image is downloaded. */
  latestImagePath: string | null;
  receivedAt: Instant | null;
  noteFraming: NoteFraming | null;
  isNoteSeen: boolean;
  /** The partner's unseen notes, not counting `noteId`. */
  furtherNoteCount: number;
  /** Whether widgets say only that a note is waiting. */
  isNoteHidden: boolean;
  /** Absent while the app follows the system. */
  chosenLanguage?: Language;
  /** As the server last sent it; widgets continue its decay. */
  plant: Plant | null;
  nextMilestoneTitle: string | null;
  /** Widgets count from this date, so that the count advances without the app. */
  milestoneDate: CalendarDate | null;
  /** Whether the count runs to the next anniversary of `milestoneDate`, as for a birthday. */
  isYearlyCountdown: boolean;
  /** Days from the counted date to the day of the snapshot; negative for a future date. */
  daysCount: number | null;
};

/** The URLs of `GET /widget/note` and `GET /widget/state`, and the token that can read only those. */
export type WidgetCredential = { noteUrl: string; stateUrl: string; token: string };

export interface Widgets {
  updateWidgets(snapshot: WidgetSnapshot): Promise<void>;
  /** Present where widgets download their own data (iOS). Idempotent. */
  setCredential?(credential: WidgetCredential | null): Promise<void>;
  /** Present where the app can ask the launcher to add a widget (Android). Resolves to false if the launcher cannot. */
  requestPin?(kind: WidgetKind): Promise<boolean>;
}
