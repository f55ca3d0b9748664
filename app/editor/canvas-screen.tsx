import type { ReactNode } from "react";

import { DraftLoader } from "@/components/editor/draft-loader";
import { EditorView } from "@/components/editor/editor-view";

export function CanvasScreen(): ReactNode {
  return (
    <DraftLoader kind="drawing">
      {(editor, reloadDraft) => <EditorView editor={editor} onDiscard={reloadDraft} />}
    </DraftLoader>
  );
}
