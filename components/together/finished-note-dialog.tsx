import { NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { NoteImage } from "@/components/notes/note-image";
import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { RADII } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useNoteCaption } from "@/hooks/notes/use-note-caption";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { ListedNote } from "@/services/notes/note-list";

/** Of the window's height. */
const IMAGE_HEIGHT_FRACTION = 0.4;

type StatusKey = "notSent" | "onItsWay" | "sentByYou" | "sentByPartner";

function getStatusKey({ outboxEntry }: ListedNote, isOwn: boolean): StatusKey {
  if (outboxEntry?.deliveryState === "failed") return "notSent";
  if (outboxEntry && outboxEntry.deliveryState !== "sent") return "onItsWay";
  return isOwn ? "sentByYou" : "sentByPartner";
}

type FinishedNoteDialogProps = { note: ListedNote; onClose: () => void };

/** Shows both partners the note that one of them has just sent. */
export function FinishedNoteDialog({ note, onClose }: FinishedNoteDialogProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const name = useCouple().couple.partner.displayName;
  const { isOwn, accessibleName } = useNoteCaption(note, useClock());
  const width = useWindowDimensions().height * IMAGE_HEIGHT_FRACTION * NOTE_ASPECT_RATIO;

  return (
    <Dialog
      title={t("together.byYouBoth")}
      message={t(`together.${getStatusKey(note, isOwn)}`, { name })}
      onClose={onClose}
    >
      <View key={note.id} accessible role="img" aria-label={accessibleName} style={[styles.image, { width }]}>
        <NoteImage note={note} variant="full" />
      </View>
      <DialogActions>
        <Button
          label={t("together.done")}
          onPress={() => {
            onClose();
            navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }));
          }}
        />
        <Button label={t("together.drawAnother")} variant="text" onPress={onClose} />
      </DialogActions>
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  image: {
    alignSelf: "center",
    maxWidth: "100%",
    aspectRatio: NOTE_ASPECT_RATIO,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: "hidden",
  },
}));
