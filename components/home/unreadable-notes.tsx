import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";

import { NoticeCard } from "@/components/forms/notice-card";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/dialog";
import { useUnreadableNotes } from "@/hooks/outbox/use-unreadable-notes";
import { useShowError } from "@/hooks/ui/use-show-error";

export function UnreadableNotes(): ReactNode {
  const { noteCount: count, discardNotes } = useUnreadableNotes();
  const showError = useShowError();
  const [isConfirming, setIsConfirming] = useState(false);
  if (count === 0) return null;

  return (
    <NoticeCard
      icon="alert-circle"
      title={t("home.unreadable.title", { count })}
      message={t("home.unreadable.message", { count })}
    >
      <Button label={t("common.discard")} variant="dangerText" isCompact onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon="trash"
          isDestructive
          title={t("home.unreadable.discardTitle", { count })}
          confirmLabel={t("common.discard")}
          cancelLabel={t("common.keep")}
          onConfirm={() => discardNotes().catch(showError)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </NoticeCard>
  );
}
