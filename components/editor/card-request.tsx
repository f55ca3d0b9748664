import { t } from "@lovesprig/locales";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { useCouple } from "@/hooks/couple/use-couple";
import { useApplyCard } from "@/hooks/editor/use-apply-card";
import { CARD_TEMPLATES } from "@/services/cards/card-templates";
import type { NoteEditor } from "@/services/editor/NoteEditor";

type CardRequestProps = { editor: NoteEditor; cardId: string; onFinish: () => void };

/** Opens the card that a link names, and asks first if that would replace a draft. An unknown or locked card is ignored. */
export function CardRequest({ editor, cardId, onFinish }: CardRequestProps): ReactNode {
  const { hasPremium } = useCouple();
  const applyCard = useApplyCard(editor);
  const card = CARD_TEMPLATES.find(({ id, isPremium }) => id === cardId && (hasPremium || !isPremium));
  const isAvailable = card !== undefined && editor.supportsRichContent;
  const [needsConfirmation] = useState(() => isAvailable && editor.hasOwnContent());

  function acceptRequest(): void {
    if (isAvailable) {
      applyCard(card.id);
      // The card starts a new note, whichever one the replaced draft answered.
      editor.document.amendDraft({ replyToId: null });
    }
    onFinish();
  }

  const applyWithoutConfirmation = useEffectEvent(acceptRequest);
  useEffect(() => {
    if (!needsConfirmation) applyWithoutConfirmation();
  }, [needsConfirmation]);

  return (
    needsConfirmation && (
      <ConfirmDialog
        isDestructive
        icon="gift"
        title={t("editor.replaceDraftQuestion")}
        message={t("editor.replaceDraftMessage")}
        confirmLabel={t("editor.useCard")}
        cancelLabel={t("editor.keepDraft")}
        onConfirm={acceptRequest}
        onClose={onFinish}
      />
    )
  );
}
