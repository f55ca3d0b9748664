import type { Translator } from "@lovesprig/locales";
import type { Writable } from "node:stream";

import { hasErrorCode } from "../../errors";
import type { Context } from "../context";
import { renderAlbum } from "./album";
import { type ExportedNote, type ExportSource, openExportSource } from "./source";
import { ZipWriter } from "./ZipWriter";
import { serializeCouple } from "../couple/couples";
import { findOriginal } from "../media/files";
import type { Member } from "../users/users";

/** Serialises a non-empty object without its closing brace, so that the caller can append properties. */
function stringifyUnclosed(value: object): string {
  return JSON.stringify(value).slice(0, -1);
}

async function* renderData(source: ExportSource, missingFiles: ReadonlySet<string>): AsyncIterable<string> {
  const { member, exportedAt, plant, milestones } = source;
  const couple = serializeCouple(member, exportedAt);
  const summary = { exportedAt, user: member.user, couple, plant, milestones, missingFiles: [...missingFiles] };
  yield `${stringifyUnclosed(summary)},"sharedCanvas":${await source.readCanvasJson()},"notes":[`;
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

/** Returns the archive paths of the images whose files the store has lost. */
async function writeNoteImages(context: Context, writer: ZipWriter, note: ExportedNote): Promise<string[]> {
  const images = [{ key: note.renderKey, fileName: note.renderFile }];
  if (note.imageKey && note.imageFile) images.push({ key: note.imageKey, fileName: note.imageFile });
  const missingFiles: string[] = [];
  try {
    for (const { key, fileName } of images) {
      const bytes = await findOriginal(context, key);
      if (bytes) {
        await writer.writeEntry(fileName, bytes, new Date(note.createdAt));
      } else {
        context.logger.warn({ key }, "The export omits a file that the media store has lost");
        missingFiles.push(fileName);
      }
    }
  } catch (error) {
    const isNoteDeleted = hasErrorCode(error, "NOT_FOUND");
    if (!isNoteDeleted) throw error;
  }
  return missingFiles;
}

/** Streams the couple's archive to `destination`. On a failure it rejects without ending `destination`. */
export async function writeArchive(
  context: Context,
  member: Member,
  translator: Translator,
  destination: Writable,
): Promise<void> {
  const source = await openExportSource(context, member);
  const writer = new ZipWriter(destination);
  const missingFiles = new Set<string>();
  try {
    // Images come first, so that the documents never refer to a file that a concurrent deletion removed.
    for await (const note of source.readNotes()) {
      for (const fileName of await writeNoteImages(context, writer, note)) missingFiles.add(fileName);
    }
    await writer.writeEntry("data.json", renderData(source, missingFiles), source.exportedAt);
    await writer.writeEntry("index.html", renderAlbum(source, { ...translator, missingFiles }), source.exportedAt);
    writer.end();
  } catch (error) {
    const isClientAbort = destination.destroyed;
    if (!isClientAbort) throw error;
  }
}
