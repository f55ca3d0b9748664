import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";

import { DraftLoader } from "@/components/editor/draft-loader";
import { EditorView } from "@/components/editor/editor-view";
import { CropView } from "@/components/photo/crop-view";
import { SourceView } from "@/components/photo/source-view";
import { ReplyDraft } from "@/components/replies/reply-draft";
import { IconButton } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/dialog";
import { Screen } from "@/components/ui/screen";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { usePhotoPicker, type PhotoPicker } from "@/hooks/photo/use-photo-picker";
import { useAndroidBackButton } from "@/hooks/ui/use-android-back-button";
import { useStore } from "@/hooks/ui/use-store";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import type { Bytes } from "@/services/platform";

export function PhotoScreen({ route }: StackScreenProps<"Photo">): ReactNode {
  const picker = usePhotoPicker(route.params?.recoveredPhoto);
  return (
    <DraftLoader kind="photo">
      {(editor, reloadDraft) => (
        <>
          <PhotoSteps editor={editor} picker={picker} onDiscard={reloadDraft} />
          <ReplyDraft editor={editor} request={route.params?.reply} />
        </>
      )}
    </DraftLoader>
  );
}

type PhotoStepsProps = { editor: NoteEditor; picker: PhotoPicker; onDiscard: () => void };

/** Source, crop, then the editor. The draft changes only when a crop is confirmed. */
function PhotoSteps({ editor, picker, onDiscard }: PhotoStepsProps): ReactNode {
  const hasPhoto = useStore(editor.photoUri) !== null;
  const [isChangingPhoto, setIsChangingPhoto] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closeCrop(): Promise<void> {
    setIsConfirmingDiscard(false);
    return picker.clearPhoto();
  }

  function returnToPreviousStep(): void {
    if (!picker.photo) setIsChangingPhoto(false);
    else if (picker.photo.isOnlyCopy) setIsConfirmingDiscard(true);
    else void closeCrop();
  }
  useAndroidBackButton(Boolean(picker.photo) || isChangingPhoto, returnToPreviousStep);

  async function confirmCrop(jpegBytes: Bytes): Promise<void> {
    await editor.replacePhoto(jpegBytes);
    setIsChangingPhoto(false);
    await closeCrop();
  }

  if (picker.photo === undefined) return <Screen aria-busy />;
  if (picker.photo)
    return (
      <>
        <CropView
          photo={picker.photo}
          isSuspended={isConfirmingDiscard}
          onConfirm={confirmCrop}
          onCancel={returnToPreviousStep}
        />
        {isConfirmingDiscard && (
          <ConfirmDialog
            icon="trash"
            isDestructive
            title={t("photo.discardThisPhotoQuestion")}
            message={t("photo.discardMessage")}
            confirmLabel={t("common.discard")}
            cancelLabel={t("common.keep")}
            onConfirm={closeCrop}
            onClose={() => setIsConfirmingDiscard(false)}
          />
        )}
      </>
    );
  if (!hasPhoto) return <SourceView picker={picker} />;
  if (isChangingPhoto) {
    const backButton = <IconButton icon="chevron-back" label={t("common.back")} onPress={returnToPreviousStep} />;
    return <SourceView picker={picker} backButton={backButton} />;
  }
  return <EditorView editor={editor} onDiscard={onDiscard} onChangePhoto={() => setIsChangingPhoto(true)} />;
}
