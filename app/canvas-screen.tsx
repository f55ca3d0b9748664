import type { ReactNode } from "react";

import { DraftLoader } from "@/components/canvas/draft-loader";
import { EditorView } from "@/components/canvas/editor-view";

export function CanvasScreen(): ReactNode {
  return (
    <DraftLoader kind="drawing">
      {(editor, reloadDraft) => <EditorView editor={editor} onDiscard={reloadDraft} />}
    </DraftLoader>
  );
}
