import { t } from "@lovesprig/locales";
import { useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { NOTE_BACKGROUNDS } from "@/constants/note-backgrounds";
import { FONTS, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useStore } from "@/hooks/ui/use-store";
import type { NoteEditor } from "@/services/editor/NoteEditor";

type EmptyCanvasHintProps = { editor: NoteEditor };

/** Disappears at the first touch. */
export function EmptyCanvasHint({ editor: { document, ink } }: EmptyCanvasHintProps): ReactNode {
  const { partner } = useCouple().couple;
  const color = NOTE_BACKGROUNDS[useStore(document.state).draft.backgroundStyle].defaultInkColor;
  const isDrawing = useSyncExternalStore(ink.activePath.subscribe, () => ink.activePath.getValue() !== null);
  if (isDrawing) return null;
  return (
    <View style={styles.container}>
      <Text align="center" numberOfLines={3} allowFontScaling={false} style={[styles.hint, { color }]}>
        {t("editor.drawSomethingForPartner", { partnerName: partner.displayName })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: SPACING.xl, justifyContent: "center", pointerEvents: "none" },
  hint: { fontFamily: FONTS.handwriting, fontSize: 30, lineHeight: 36, opacity: 0.66, userSelect: "none" },
});
