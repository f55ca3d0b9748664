import { getCalendarDate, type Milestone, type Note, type Plant } from "@lovesprig/core";

import { queryRow } from "../../db";
import { readCanvasJson } from "../canvas/canvas-rows";
import type { Context } from "../context";
import { assertCoupleActive } from "../couple/couples";
import { listMilestones } from "../milestones/milestones";
import { NOTE_COLUMNS, queryNotes } from "../notes/note-rows";
import { getPlant } from "../plant/plants";
import type { Member } from "../users/users";

const BATCH_SIZE = 100;

/** `renderFile` and `imageFile` are paths in the archive. */
export type ExportedNote = Note & { renderFile: string; imageFile: string | null };

export type ExportSource = {
  member: Member;
  exportedAt: Date;
  plant: Plant;
  milestones: Milestone[];
  /** Yields, oldest first, the notes that existed when the export started and have not been deleted since. */
  readNotes(): AsyncIterable<ExportedNote>;
  /** Returns unparsed JSON, which takes far less memory than the parsed arrays. Null for a deleted note. */
  readStrokesJson(noteId: string): Promise<string | null>;
  readCanvasJson(): Promise<string>;
};

function addFilePaths(note: Note, timeZone: string): ExportedNote {
  const baseName = `${getCalendarDate(new Date(note.createdAt), timeZone)}-${note.id}`;
  return { ...note, renderFile: `notes/${baseName}.png`, imageFile: note.imageKey && `photos/${baseName}.jpg` };
}

/** Every read is a short query of its own, so a slow download holds no database connection. */
export async function openExportSource(context: Context, member: Member): Promise<ExportSource> {
  const { pool, clock } = context;
  const [plant, milestones] = await Promise.all([getPlant(context, member), listMilestones(pool, member)]);
  return {
    member,
    exportedAt: clock.getNow(),
    plant,
    milestones,

    async *readNotes() {
      let batch: Note[] = [];
      do {
        batch = await queryNotes<Note>(
          pool,
          `SELECT ${NOTE_COLUMNS} FROM notes
           WHERE couple_id = $1 AND created_at > $2 AND created_at <= $3 AND deleted_at IS NULL
           ORDER BY created_at LIMIT $4`,
          [member.couple.id, batch.at(-1)?.createdAt ?? "-infinity", plant.lastNoteAt, BATCH_SIZE],
        );
        // Account deletion removes notes in bulk. The archive must then fail, and not pass for complete.
        await assertCoupleActive(context, member);
        for (const note of batch) yield addFilePaths(note, member.user.timeZone);
      } while (batch.length === BATCH_SIZE);
    },

    readCanvasJson: () => readCanvasJson(pool, member),
    async readStrokesJson(noteId) {
      const row = await queryRow<{ strokes: string | null }>(pool, "SELECT strokes::text FROM notes WHERE id = $1", [
        noteId,
      ]);
      return row?.strokes ?? null;
    },
  };
}
