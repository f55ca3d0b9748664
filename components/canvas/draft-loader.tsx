import type { NoteKind } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import { Fragment, type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { CloseButton, Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { useCouple } from "@/hooks/use-couple";
import { reportUnexpectedError } from "@/services/api/errors";
import { NoteEditor } from "@/services/editor/NoteEditor";

type DraftLoaderProps = { kind: NoteKind; children: (editor: NoteEditor, reloadDraft: () => void) => ReactNode };

/** Opens the draft of `kind`. Nothing can be edited before that, so an unreadable draft is never overwritten. */
export function DraftLoader({ kind, children }: DraftLoaderProps): ReactNode {
  const { drafts, outbox } = useCouple();
  const {
    data: editor,
    submittedAt,
    isError,
    mutate: openDraft,
  } = useMutation({
    mutationFn: async (mode: "saved" | "empty") => {
      if (mode === "empty") await drafts.deleteDraft(kind);
      return NoteEditor.openDraft(kind, { drafts, outbox });
    },
    onError: reportUnexpectedError,
  });
  useEffect(() => openDraft("saved"), [openDraft]);

  if (editor) return <Fragment key={submittedAt}>{children(editor, () => openDraft("saved"))}</Fragment>;
  if (!isError) return <Screen aria-busy />;
  return (
    <Screen>
      <Header title="Your draft" left={<CloseButton />} />
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState
          icon="document"
          title="Your draft couldn’t be opened"
          action={{ label: "Try again", onPress: () => openDraft("saved") }}
        />
        <Button label="Delete it and start over" variant="dangerText" onPress={() => openDraft("empty")} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: "center" } });
