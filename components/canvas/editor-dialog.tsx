import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { ErrorMessage } from "@/components/ui/error-message";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { useStore } from "@/hooks/use-store";
import { getErrorMessage } from "@/services/api/error-messages";
import type { NoteEditor } from "@/services/editor/NoteEditor";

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
      <Dialog title="Discard what you typed?" onClose={() => setIsConfirmingCancel(false)}>
        <DialogActions>
          <Button label="Discard" variant="danger" onPress={() => editor.closeInput()} />
          <Button label="Keep editing" variant="text" onPress={() => setIsConfirmingCancel(false)} />
        </DialogActions>
      </Dialog>
    );

  if (pendingInput) {
    const { target } = pendingInput;
    const textTitle = target === texts.length ? "Write something" : "Edit text";
    return (
      <Dialog title={target === "description" ? "Describe your note" : textTitle} onClose={() => editor.dismissInput()}>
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
        title="Start over?"
        message="Everything on this note will be removed."
        onClose={onCloseOptions}
      >
        {discard.error && <ErrorMessage message={getErrorMessage(discard.error)} />}
        <DialogActions>
          <Button label="Start over" variant="danger" disabled={discard.isPending} onPress={discard.mutate} />
          <Button label="Keep editing" variant="text" onPress={onCloseOptions} />
        </DialogActions>
      </Dialog>
    );

  return (
    <Dialog title="Note options" onClose={onCloseOptions}>
      {kind === "drawing" && (
        <BackgroundPicker
          value={backgroundStyle}
          onChange={(value) => closeAndRun(() => editor.selectBackground(value))}
          onPremiumRequired={() => closeAndRun(() => navigation.navigate("Paywall"))}
        />
      )}
      <RowGroup>
        {onChangePhoto && <ListRow icon="image" title="Change photo" onPress={() => closeAndRun(onChangePhoto)} />}
        <ListRow
          icon="chatbox-ellipses"
          title="Description"
          detail={description ?? "For screen readers"}
          onPress={() => closeAndRun(() => editor.openInput("description"))}
        />
        <ListRow isDestructive icon="trash" title="Start over" onPress={() => setIsConfirmingDiscard(true)} />
      </RowGroup>
      <Button label="Back to note" variant="secondary" onPress={onCloseOptions} />
    </Dialog>
  );
}
