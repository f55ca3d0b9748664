import {
  type CalendarDate,
  countDaysBetween,
  FREE_POT_DESIGN,
  getCountedDate,
  isYearlyCountdown,
  type Note,
  type WidgetState,
} from "@lovesprig/core";

import { getPaperColor } from "@/constants/note-backgrounds";
import type { NoteFraming, WidgetSnapshot } from "@/services/platform";
import { SIGNED_OUT_SNAPSHOT } from "@/services/storage/widget-snapshot";

/** What only the phone knows. */
type LocalState = Pick<WidgetSnapshot, "latestImagePath" | "isNoteHidden"> & { today: CalendarDate };

function getNoteFraming(note: Note): NoteFraming {
  if (note.kind === "drawing") return { kind: "drawing", paperColor: getPaperColor(note) };
  const { x = 0.5, y = 0.5 } = note.texts[0] ?? {};
  return { kind: "photo", captionX: x, captionY: y };
}

/** The app derives `state` from its cache, and the iOS extension downloads it. It is null for an unpaired user. */
export function createWidgetSnapshot(state: WidgetState | null, { today, ...localFields }: LocalState): WidgetSnapshot {
  if (!state) return { ...SIGNED_OUT_SNAPSHOT, accountState: "unpaired" };
  const { note, plant, milestone } = state;
  return {
    ...localFields,
    accountState: "paired",
    style: state.widgetStyle,
    senderName: state.partnerName,
    noteId: note?.id ?? null,
    receivedAt: note?.createdAt ?? null,
    noteFraming: note && getNoteFraming(note),
    isNoteSeen: Boolean(note?.seenAt),
    furtherNoteCount: state.furtherNoteCount,
    plant: plant && !state.hasPremium ? { ...plant, potDesign: FREE_POT_DESIGN } : plant,
    nextMilestoneTitle: milestone?.title ?? null,
    milestoneDate: milestone?.date ?? null,
    isYearlyCountdown: milestone !== null && isYearlyCountdown(milestone),
    daysCount: milestone && countDaysBetween(getCountedDate(milestone, today), today),
  };
}
