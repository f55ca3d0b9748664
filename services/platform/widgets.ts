import type { CalendarDate, Instant, WidgetStyle } from "@lovesprig/core";

export type WidgetKind = "note" | "date";

export type WidgetSnapshot = {
  accountState: "signedOut" | "unpaired" | "paired";
  style: WidgetStyle;
  /** The partner's display name; set even when there is no note. */
  senderName: string | null;
  noteId: string | null;
  /** A 768×960 WebP file, relative to the documents storage. Null until the note's image is downloaded. */
  latestImagePath: string | null;
  receivedAt: Instant | null;
  nextMilestoneTitle: string | null;
  /** Widgets count from this date, so that the count advances without the app. */
  milestoneDate: CalendarDate | null;
  /** Days from `milestoneDate` to the day of the snapshot; negative for a future date. */
  daysCount: number | null;
};

/** The `GET /widget/note` URL and the token that can read only it. */
export type WidgetCredential = { url: string; token: string };

export interface Widgets {
  updateWidgets(snapshot: WidgetSnapshot): Promise<void>;
  /** Present where the note widget downloads its own image (iOS). Idempotent. */
  setCredential?(credential: WidgetCredential | null): Promise<void>;
  /** Present where the app can ask the launcher to add a widget (Android). Resolves to false if the launcher cannot. */
  requestPin?(kind: WidgetKind): Promise<boolean>;
}
