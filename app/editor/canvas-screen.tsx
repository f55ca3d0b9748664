import type { ReactNode } from "react";

import { CardRequest } from "@/components/editor/card-request";
import { DraftLoader } from "@/components/editor/draft-loader";
import { EditorView } from "@/components/editor/editor-view";
import { ReplyDraft } from "@/components/replies/reply-draft";
import type { StackScreenProps } from "@/hooks/navigation/routes";

export function CanvasScreen({ route, navigation }: StackScreenProps<"Canvas">): ReactNode {
  const cardId = route.params?.cardId;
  return (
    <DraftLoader kind="drawing">
      {(editor, reloadDraft) => (
        <>
          <EditorView editor={editor} onDiscard={reloadDraft} />
          <ReplyDraft editor={editor} request={route.params?.reply} />
          {cardId !== undefined && (
            <CardRequest
              key={cardId}
              editor={editor}
              cardId={cardId}
              onFinish={() => navigation.setParams({ cardId: undefined })}
            />
          )}
        </>
      )}
    </DraftLoader>
  );
}
