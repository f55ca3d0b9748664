import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { ErrorMessage } from "@/components/ui/error-message";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { useStore } from "@/hooks/ui/use-store";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import { getErrorMessage } from "@/services/errors/error-messages";

import { BackgroundPicker } from "./background-picker";
import { InputForm } from "./input-form";

export type EditorDialogProps = {
  editor: NoteEditor;
  /** Called after the draft is deleted. */
  onDiscard: () => void;
  onChangePhoto?: () => void;
};

/**
 * Shows the draft's pending input when it has one, and the note options otherwise. Every step returns the same
 * `Dialog`, because iOS cannot present one while it dismisses another.
 */
export function EditorDialog({
  editor,
  onDiscard,
  onChangePhoto,
  onCloseOptions,
}: EditorDialogProps & { onCloseOptions: () => void }): ReactNode {
  const navigation = useNavigation();
  const { pendingInput, texts, kind, backgroundStyle, description } = useStore(editor.document.state).draft;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const discard = useMutation({ mutationFn: () => editor.discardDraft(), onSuccess: onDiscard });

  function closeAndRun(action: () => void): void {
    onCloseOptions();
    action();
  }

  if (pendingInput && isConfirmingCancel)
    return (
      <Dialog title={t("editor.discardWhatYouTypedQuestion")} onClose={() => setIsConfirmingCancel(false)}>
        <DialogActions>
          <Button label={t("common.discard")} variant="danger" onPress={() => editor.closeInput()} />
          <Button label={t("common.keepEditing")} variant="text" onPress={() => setIsConfirmingCancel(false)} />
        </DialogActions>
      </Dialog>
    );

  if (pendingInput) {
    const { target } = pendingInput;
    const textTitle = target === texts.length ? t("editor.writeSomething") : t("editor.editText");
    return (
      <Dialog
        title={target === "description" ? t("editor.describeYourNote") : textTitle}
        onClose={() => editor.dismissInput()}
      >
        <InputForm
          key={target}
          editor={editor}
          input={pendingInput}
          onCancel={() => (editor.isInputDirty() ? setIsConfirmingCancel(true) : editor.closeInput())}
        />
      </Dialog>
    );
  }

  if (isConfirmingDiscard)
    return (
      <Dialog
        isDestructive
        icon="trash"
        title={t("editor.startOverQuestion")}
        message={t("editor.startOverMessage")}
        onClose={onCloseOptions}
      >
        {discard.error && <ErrorMessage message={getErrorMessage(discard.error)} />}
        <DialogActions>
          <Button
            label={t("editor.startOver")}
            variant="danger"
            disabled={discard.isPending}
            onPress={discard.mutate}
          />
          <Button label={t("common.keepEditing")} variant="text" onPress={onCloseOptions} />
        </DialogActions>
      </Dialog>
    );

  return (
    <Dialog title={t("editor.noteOptions")} onClose={onCloseOptions}>
      {kind === "drawing" && (
        <BackgroundPicker
          value={backgroundStyle}
          onChange={(value) => closeAndRun(() => editor.selectBackground(value))}
          onPremiumRequired={() => closeAndRun(() => navigation.navigate("Paywall"))}
        />
      )}
      <RowGroup>
        {onChangePhoto && (
          <ListRow icon="image" title={t("editor.changePhoto")} onPress={() => closeAndRun(onChangePhoto)} />
        )}
        <ListRow
          icon="chatbox-ellipses"
          title={t("editor.description")}
          detail={description ?? t("editor.forScreenReaders")}
          onPress={() => closeAndRun(() => editor.openInput("description"))}
        />
        <ListRow
          isDestructive
          icon="trash"
          title={t("editor.startOver")}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </RowGroup>
      <Button label={t("editor.backToNote")} variant="secondary" onPress={onCloseOptions} />
    </Dialog>
  );
}
