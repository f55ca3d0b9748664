import type { Writable } from "node:stream";

import type { Context } from "../context";
import { serializeCouple } from "../couples";
import { hasErrorCode } from "../errors";
import { readOriginal } from "../media/files";
import type { Member } from "../users";
import { renderAlbum } from "./album";
import { type ExportedNote, type ExportSource, openExportSource } from "./source";
import { ZipWriter } from "./ZipWriter";

/** At the default level, deflating the stroke coordinates takes longer than the rest of the export. */
const DOCUMENT_COMPRESSION_LEVEL = 2;

/** Serialises a non-empty object without its closing brace, so that the caller can append properties. */
function stringifyUnclosed(value: object): string {
  return JSON.stringify(value).slice(0, -1);
}

async function* renderData(source: ExportSource): AsyncIterable<string> {
  const { member, exportedAt, plant, milestones } = source;
  const couple = serializeCouple(member, exportedAt);
  yield `${stringifyUnclosed({ exportedAt, user: member.user, couple, plant, milestones })},"notes":[`;
  let separator = "\n";
  for await (const note of source.readNotes()) {
    const strokesJson = await source.readStrokesJson(note.id);
    if (strokesJson === null) continue;
    yield `${separator}${stringifyUnclosed(note)},"strokes":`;
    yield strokesJson;
    yield "}";
    separator = ",\n";
  }
  yield "\n]}\n";
}

async function writeNoteImages(context: Context, writer: ZipWriter, note: ExportedNote): Promise<void> {
  const options = { mtime: new Date(note.createdAt), compressionLevel: 0 };
  try {
    await writer.writeEntry(note.renderFile, await readOriginal(context, note.renderKey), options);
    if (note.imageFile && note.imageKey) {
      await writer.writeEntry(note.imageFile, await readOriginal(context, note.imageKey), options);
    }
  } catch (error) {
    const isNoteDeleted = hasErrorCode(error, "NOT_FOUND");
    if (!isNoteDeleted) throw error;
  }
}

/** Streams the couple's archive to `destination`. On a failure it rejects without ending `destination`. */
export async function writeArchive(context: Context, member: Member, destination: Writable): Promise<void> {
  const source = await openExportSource(context, member);
  const writer = new ZipWriter(destination);
  const options = { mtime: source.exportedAt, compressionLevel: DOCUMENT_COMPRESSION_LEVEL };
  try {
    // Images come first, so that the documents never refer to a file that a concurrent deletion removed.
    for await (const note of source.readNotes()) await writeNoteImages(context, writer, note);
    await writer.writeEntry("data.json", renderData(source), options);
    await writer.writeEntry("index.html", renderAlbum(source), options);
    writer.end();
  } catch (error) {
    const isClientAbort = destination.destroyed;
    if (!isClientAbort) throw error;
  }
}
