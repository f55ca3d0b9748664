import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { DraftLoader } from "@/components/canvas/draft-loader";
import { EditorView } from "@/components/canvas/editor-view";
import { CropView } from "@/components/photo/crop-view";
import { SourceView } from "@/components/photo/source-view";
import { type PhotoPicker, usePhotoPicker } from "@/components/photo/use-photo-picker";
import { IconButton } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/dialog";
import { Screen } from "@/components/ui/screen";
import { useStore } from "@/hooks/use-store";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import type { Bytes } from "@/services/platform";

import type { StackScreenProps } from "./navigation/routes";

export function PhotoScreen({ route }: StackScreenProps<"Photo">): ReactNode {
  const picker = usePhotoPicker(route.params?.recoveredPhoto);
  return (
    <DraftLoader kind="photo">
      {(editor, reloadDraft) => <PhotoSteps editor={editor} picker={picker} onDiscard={reloadDraft} />}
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
            title="Discard this photo?"
            message="A photo you take here isn’t saved to your gallery."
            confirmLabel="Discard"
            cancelLabel="Keep"
            onConfirm={closeCrop}
            onClose={() => setIsConfirmingDiscard(false)}
          />
        )}
      </>
    );
  if (!hasPhoto) return <SourceView picker={picker} />;
  if (isChangingPhoto) {
    const backButton = <IconButton icon="chevron-back" label="Back" onPress={returnToPreviousStep} />;
    return <SourceView picker={picker} backButton={backButton} />;
  }
  return <EditorView editor={editor} onDiscard={onDiscard} onChangePhoto={() => setIsChangingPhoto(true)} />;
}

/** While `isEnabled`, the back button calls `onPress` instead of closing the screen. */
function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === "android";
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
