import {
  lowerLayers,
  mapCopyDepths,
  pickContentSummary,
  type ContentSummary,
  type NoteContent,
  type Stroke,
} from "@lovesprig/core";

import { getRemainingPointCount } from "@/services/editor/drawing-capacity";
import type { NoteEditor } from "@/services/editor/NoteEditor";

/** With `content`, the reply continues the original's drawing. */
export type ReplyRequest = { replyToId: string; content?: NoteContent };

/** Returns a copy of a drawing to draw on, or null if it leaves no room for more ink. */
export function createContinuation(original: ContentSummary, strokes: Stroke[]): NoteContent | null {
  const content = {
    ...pickContentSummary(original),
    description: null,
    ...lowerLayers({ ...original, strokes }),
  };
  return getRemainingPointCount(content.strokes) > 0 ? content : null;
}

/** A draft that already continues the original is resumed instead. */
function getReplacementContent(editor: NoteEditor, { replyToId, content }: ReplyRequest): NoteContent | undefined {
  const draft = editor.document.getDraft();
  const hasCopy = [...draft.strokes, ...draft.texts, ...draft.stickers].some(({ copyDepth }) => copyDepth);
  return hasCopy && draft.replyToId === replyToId ? undefined : content;
}

/** Whether `startReply` would remove anything that the user made. */
export function wouldReplaceDraft(editor: NoteEditor, request: ReplyRequest): boolean {
  return getReplacementContent(editor, request) !== undefined && editor.hasOwnContent();
}

export function startReply(editor: NoteEditor, request: ReplyRequest): void {
  const content = getReplacementContent(editor, request);
  const draft = editor.document.getDraft();
  if (content) editor.replaceContent(content);
  // A copy of another note must not pass for a copy of the new original.
  else if (draft.replyToId !== request.replyToId) editor.document.amendDraft(mapCopyDepths(draft, () => 0));
  editor.document.amendDraft({ replyToId: request.replyToId });
}

/** Deletes a reply to which the user added nothing, so that the next note does not start as one. */
export async function discardUnusedReply(editor: NoteEditor): Promise<void> {
  const { replyToId, photoPath, description } = editor.document.getDraft();
  if (replyToId && !photoPath && !description && !editor.hasOwnContent()) await editor.discardDraft();
}
