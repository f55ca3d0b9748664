import type { NoteKind } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { Fragment, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { CloseButton, Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { useDraftEditor } from "@/hooks/editor/use-draft-editor";
import type { NoteEditor } from "@/services/editor/NoteEditor";

type DraftLoaderProps = { kind: NoteKind; children: (editor: NoteEditor, reloadDraft: () => void) => ReactNode };

/** Opens the draft of `kind`. Nothing can be edited before that, so an unreadable draft is never overwritten. */
export function DraftLoader({ kind, children }: DraftLoaderProps): ReactNode {
  const { editor, openedAtMs, isError, openDraft } = useDraftEditor(kind);

  if (editor) return <Fragment key={openedAtMs}>{children(editor, () => openDraft("saved"))}</Fragment>;
  if (!isError) return <Screen aria-busy />;
  return (
    <Screen>
      <Header title={t("editor.yourDraft")} left={<CloseButton />} />
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState
          icon="document"
          title={t("editor.draftErrorTitle")}
          action={{ label: t("common.tryAgain"), onPress: () => openDraft("saved") }}
        />
        <Button label={t("editor.deleteStartOver")} variant="dangerText" onPress={() => openDraft("empty")} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: "center" } });
