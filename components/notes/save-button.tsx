import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { Icon } from "@/components/ui/icon";
import { useDevice } from "@/hooks/device/use-device";
import { useNoteCommands } from "@/hooks/notes/use-note-commands";
import { useShowError } from "@/hooks/ui/use-show-error";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import type { ListedNote } from "@/services/notes/note-list";

import { RoundButton } from "./round-button";

type SaveButtonProps = { note: ListedNote; iconSize: number };

/** Saves a note once while it is shown, so that a repeated tap adds no duplicate to the library. */
export function SaveButton({ note, iconSize }: SaveButtonProps): ReactNode {
  const { sharing, links } = useDevice();
  const { loadSharedImage } = useNoteCommands(note);
  const showError = useShowError();
  const showToast = useShowToast();
  // The mutation's state changes only at the next render, which a second tap can precede.
  const isRequestedRef = useRef(false);
  const confirmSave = (): void => showToast(t("history.savedToPhotos"));
  const {
    mutate,
    reset,
    isPending,
    data: isSaved,
  } = useMutation({
    mutationFn: async () => sharing.saveToPhotos((await loadSharedImage()).uri),
    onSuccess: (isGranted) => isGranted && confirmSave(),
    onError: showError,
    onSettled: (isGranted) => void (isRequestedRef.current = isGranted ?? false),
  });

  function saveNote(): void {
    if (isSaved) confirmSave();
    if (!isRequestedRef.current) mutate();
    isRequestedRef.current = true;
  }

  function openSettings(): void {
    reset();
    links.openSettings().catch(showError);
  }

  return (
    <>
      <RoundButton
        aria-label={t("history.saveToPhotos")}
        caption={isSaved ? t("history.saved") : t("common.save")}
        isLoading={isPending}
        onPress={saveNote}
      >
        <Icon name={isSaved ? "checkmark" : "images"} size={iconSize} />
      </RoundButton>
      {isSaved === false && (
        <ConfirmDialog
          icon="images"
          title={t("history.saveDeniedTitle")}
          message={t("history.saveDeniedMessage")}
          confirmLabel={t("photo.openSettings")}
          onConfirm={openSettings}
          onClose={reset}
        />
      )}
    </>
  );
}
