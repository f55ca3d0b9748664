import { CANVAS_API_LEVEL } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { DialogActions } from "@/components/ui/dialog";
import { ErrorMessage } from "@/components/ui/error-message";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCouple } from "@/hooks/couple/use-couple";
import { useApplyCard } from "@/hooks/editor/use-apply-card";
import { useStore } from "@/hooks/ui/use-store";
import type { CardId } from "@/services/cards/card-templates";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import { getErrorMessage } from "@/services/errors/error-messages";

import { CardPicker } from "./card-picker";
import { ShadePalette } from "./color-palette";
import { DescriptionForm } from "./description-form";
import { PaperPicker } from "./paper-picker";
import { StickerPicker } from "./sticker-picker";

export type SheetName = "options" | "paper" | "cards" | "stickers" | "shades" | "startOver";

export type EditorProps = {
  editor: NoteEditor;
  /** Called after the draft is deleted. */
  onDiscard?: () => void;
  onChangePhoto?: () => void;
};

type EditorSheetProps = EditorProps & {
  sheetName: SheetName | null;
  onChangeSheet: (sheetName: SheetName | null) => void;
};

/**
 * Shows the description while it is typed, and `sheetName` otherwise. Every step returns the same `Sheet`, because iOS
 * cannot present one while it dismisses another.
 */
export function EditorSheet({
  editor,
  sheetName,
  onChangeSheet,
  onDiscard,
  onChangePhoto,
}: EditorSheetProps): ReactNode {
  const navigation = useNavigation();
  const { couple, apiLevel } = useCouple();
  const applyCard = useApplyCard(editor);
  const { draft } = useStore(editor.document.state);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const [pendingCardId, setPendingCardId] = useState<CardId | null>(null);
  const discard = useMutation({
    mutationFn: () => editor.discardDraft(),
    onSuccess: onDiscard ?? (() => onChangeSheet(null)),
  });
  const discardLabel = t(editor.isShared ? "together.clear" : "editor.startOver");
  const closeSheet = (): void => onChangeSheet(null);
  const openPaywall = (): void => closeAndRun(() => navigation.navigate("Paywall"));
  const selectCard = (cardId: CardId): void => closeAndRun(() => applyCard(cardId));

  function closeAndRun(action: () => void): void {
    closeSheet();
    action();
  }

  function renderContent(name: SheetName): ReactNode {
    switch (name) {
      case "shades":
        return (
          <ShadePalette
            label={t("editor.colour")}
            value={editor.ink.tool.getValue().color}
            onChange={(color) => closeAndRun(() => editor.selectColor(color))}
          />
        );
      case "stickers":
        return (
          <StickerPicker onSelect={(id) => closeAndRun(() => editor.addSticker(id))} onPremiumRequired={openPaywall} />
        );
      case "paper":
        return (
          <PaperPicker
            value={draft}
            hasColors={editor.supportsRichContent}
            onChange={(paper) => closeAndRun(() => editor.selectPaper(paper))}
            onPremiumRequired={openPaywall}
          />
        );
      case "cards":
        return (
          <CardPicker
            onSelect={editor.hasOwnContent() ? setPendingCardId : selectCard}
            onPremiumRequired={openPaywall}
          />
        );
      case "startOver":
        return (
          <Confirmation
            message={
              editor.isShared
                ? t("together.clearMessage", { name: couple.partner.displayName })
                : t("editor.startOverMessage")
            }
            label={discardLabel}
            isPending={discard.isPending}
            error={discard.error}
            onConfirm={discard.mutate}
            onCancel={closeSheet}
          />
        );
      case "options":
        return (
          <RowGroup>
            {draft.kind === "drawing" && !editor.isShared && apiLevel >= CANVAS_API_LEVEL && (
              <ListRow
                icon="people"
                title={t("together.title")}
                detail={t("together.entryDetail")}
                onPress={() => closeAndRun(() => navigation.navigate("SharedCanvas"))}
              />
            )}
            {draft.kind === "drawing" && (
              <ListRow icon="color-palette" title={t("editor.changePaper")} onPress={() => onChangeSheet("paper")} />
            )}
            {draft.kind === "drawing" && editor.supportsRichContent && !editor.isShared && (
              <ListRow icon="gift" title={t("editor.startFromCard")} onPress={() => onChangeSheet("cards")} />
            )}
            {draft.replyToId ? (
              <ListRow
                icon="unlink"
                title={t("replies.removeLink")}
                onPress={() => closeAndRun(() => editor.document.amendDraft({ replyToId: null }))}
              />
            ) : null}
            {onChangePhoto && (
              <ListRow icon="image" title={t("editor.changePhoto")} onPress={() => closeAndRun(onChangePhoto)} />
            )}
            <ListRow
              icon="chatbox-ellipses"
              title={t("editor.description")}
              detail={draft.description ?? t("editor.forScreenReaders")}
              onPress={() => closeAndRun(() => editor.input.openInput("description"))}
            />
            <ListRow isDestructive icon="trash" title={discardLabel} onPress={() => onChangeSheet("startOver")} />
          </RowGroup>
        );
    }
  }

  if (isConfirmingCancel)
    return (
      <Sheet title={t("editor.discardWhatYouTypedQuestion")} onClose={() => setIsConfirmingCancel(false)}>
        <Confirmation
          label={t("common.discard")}
          onConfirm={() => editor.input.closeInput()}
          onCancel={() => setIsConfirmingCancel(false)}
        />
      </Sheet>
    );
  if (draft.pendingInput?.target === "description")
    return (
      <Sheet title={t("editor.describeYourNote")} onClose={() => editor.input.submitInput()}>
        <DescriptionForm
          input={editor.input}
          initialValue={draft.pendingInput.value}
          onCancel={() => (editor.input.isDirty() ? setIsConfirmingCancel(true) : editor.input.closeInput())}
        />
      </Sheet>
    );
  if (pendingCardId)
    return (
      <Sheet title={t("editor.replaceDraftQuestion")} onClose={closeSheet}>
        <Confirmation
          message={t("editor.replaceDraftMessage")}
          label={t("editor.useCard")}
          onConfirm={() => selectCard(pendingCardId)}
          onCancel={closeSheet}
        />
      </Sheet>
    );
  return (
    sheetName && (
      <Sheet
        title={t(editor.isShared && sheetName === "startOver" ? "together.clearQuestion" : `editor.sheet.${sheetName}`)}
        onClose={closeSheet}
      >
        {renderContent(sheetName)}
      </Sheet>
    )
  );
}

type ConfirmationProps = {
  message?: string;
  label: string;
  isPending?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
};

function Confirmation({ message, label, isPending, error, onConfirm, onCancel }: ConfirmationProps): ReactNode {
  return (
    <>
      {message !== undefined && <Text color="textMuted">{message}</Text>}
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      <DialogActions>
        <Button label={label} variant="danger" disabled={isPending} onPress={onConfirm} />
        <Button label={t("common.keepEditing")} variant="text" onPress={onCancel} />
      </DialogActions>
    </>
  );
}
