import { commentSchema, isBlank, MAX_COMMENT_LENGTH } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";

import { Button } from "@/components/ui/button";
import { DialogActions } from "@/components/ui/dialog";
import { ErrorMessage } from "@/components/ui/error-message";
import { Sheet } from "@/components/ui/sheet";
import { FormField } from "@/components/ui/text-field";
import { useNoteReaction } from "@/hooks/notes/use-note-reaction";
import { useSaveComment } from "@/hooks/replies/use-replies";
import { createFormResolver } from "@/hooks/ui/form-resolver";
import { getErrorMessage } from "@/services/errors/error-messages";
import type { ListedNote } from "@/services/notes/note-list";
import { isQuickEmoji, setQuickEmoji } from "@/services/replies/comments";

import { EmojiRow } from "./emoji-row";
import { ReplyActions, type ReplyTarget } from "./reply-actions";

const formSchema = z.object({ comment: commentSchema });

type ReplySheetProps = { note: ListedNote; onClose: () => void };

/** Every way to answer `note`. */
export function ReplySheet({ note, onClose }: ReplySheetProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [savedComment] = useState(useNoteReaction(note).comment);
  const initialText = savedComment === null || isQuickEmoji(savedComment) ? "" : savedComment;
  const { control, handleSubmit, setValue } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { comment: initialText },
  });
  const text = useWatch({ control, name: "comment" });
  const isDirty = text !== initialText && !isBlank(text);
  const [pendingExit, setPendingExit] = useState<{ target?: ReplyTarget } | null>(null);
  const { mutate, error } = useMutation({ mutationFn: useSaveComment(note.id) });

  const saveComment = (comment: string | null): void => mutate(comment, { onSuccess: onClose });
  const submitForm = (): void => void handleSubmit(({ comment }) => saveComment(comment))();
  const requestExit = (target?: ReplyTarget): void => (isDirty ? setPendingExit({ target }) : exitSheet(target));

  function exitSheet(target?: ReplyTarget): void {
    onClose();
    // Without `pop`, a second editor could open on a draft that one below is editing.
    if (target) navigation.navigate(target.routeName, { reply: target.reply }, { pop: true });
  }

  function submitEmoji(emoji: string): void {
    setValue("comment", setQuickEmoji(text, emoji));
    submitForm();
  }

  // A sheet would stay above a screen that a link opens.
  if (!isFocused) return null;
  if (pendingExit)
    return (
      <Sheet title={t("replies.discardCommentQuestion")} onClose={() => setPendingExit(null)}>
        <DialogActions>
          <Button label={t("common.discard")} variant="danger" onPress={() => exitSheet(pendingExit.target)} />
          <Button label={t("common.keepEditing")} variant="text" onPress={() => setPendingExit(null)} />
        </DialogActions>
      </Sheet>
    );
  return (
    <Sheet
      title={t("replies.reply")}
      onClose={() => requestExit()}
      footer={isDirty && <Button label={t("replies.sendComment")} icon="paper-plane" onPress={submitForm} />}
    >
      <FormField
        control={control}
        name="comment"
        label={t("replies.comment")}
        placeholder={t("replies.commentPlaceholder")}
        lengthLimit={MAX_COMMENT_LENGTH}
        returnKeyType="send"
        onSubmitEditing={() => (initialText && isBlank(text) ? saveComment(null) : submitForm())}
      />
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      <EmojiRow comment={savedComment} onSelect={submitEmoji} />
      <ReplyActions note={note} onSelect={requestExit} />
      {savedComment !== null && !isDirty && (
        <Button isCompact label={t("replies.removeComment")} variant="dangerText" onPress={() => saveComment(null)} />
      )}
    </Sheet>
  );
}
