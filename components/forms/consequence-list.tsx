import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useUnsentNoteCount } from "@/hooks/outbox/use-unsent-note-count";

type ConsequenceListProps = { children: ReactNode };

/** What ending a session or a pairing does. Each of them deletes unsent notes, so that warning is always first. */
export function ConsequenceList({ children }: ConsequenceListProps): ReactNode {
  const unsentNoteCount = useUnsentNoteCount();
  return (
    <View role="list" style={styles.list}>
      {unsentNoteCount > 0 && (
        <Consequence icon="warning" isWarning text={t("forms.unsentNotesWarning", { count: unsentNoteCount })} />
      )}
      {children}
    </View>
  );
}

type ConsequenceProps = { icon: IconName; text: string; isWarning?: boolean };

export function Consequence({ icon, text, isWarning }: ConsequenceProps): ReactNode {
  return (
    <View role="listitem" style={styles.item}>
      <Icon name={icon} size={18} color={isWarning ? "danger" : "textMuted"} />
      <Text variant={isWarning ? "bodyBold" : "body"} color={isWarning ? "danger" : "text"} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  item: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1 },
});
