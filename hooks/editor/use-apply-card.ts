import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";

import { useShowToast } from "@/hooks/ui/use-show-toast";
import { type CardId, createCardContent } from "@/services/cards/card-templates";
import type { NoteEditor } from "@/services/editor/NoteEditor";

/** Returns a function that replaces the note with a card, and tells the user that it is editable. */
export function useApplyCard(editor: NoteEditor): (cardId: CardId) => void {
  const showToast = useShowToast();
  const navigation = useNavigation();
  return (cardId) => {
    editor.replaceContent(createCardContent(cardId));
    showToast(t("editor.cardTip"));
    navigation.addListener("beforeRemove", () => showToast(null));
  };
}
