import type { NoteKind } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useCouple } from "@/hooks/couple/use-couple";
import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { NoteEditor } from "@/services/editor/NoteEditor";
import { reportUnexpectedError } from "@/services/errors/errors";

type DraftEditor = {
  editor: NoteEditor | undefined;
  /** Changes each time a draft is opened. */
  openedAtMs: number;
  isError: boolean;
  /** `empty` deletes the saved draft first. */
  openDraft: (mode: "saved" | "empty") => void;
};

/** Opens the saved draft of `kind` on mount. */
export function useDraftEditor(kind: NoteKind): DraftEditor {
  const { drafts, outbox } = useCoupleScope();
  const { apiLevel } = useCouple();
  const { data, submittedAt, isError, mutate } = useMutation({
    mutationFn: async (mode: "saved" | "empty") => {
      if (mode === "empty") await drafts.deleteDraft(kind);
      return NoteEditor.openDraft(kind, { drafts, outbox, apiLevel });
    },
    onError: reportUnexpectedError,
  });
  useEffect(() => mutate("saved"), [mutate]);
  return { editor: data, openedAtMs: submittedAt, isError, openDraft: mutate };
}
