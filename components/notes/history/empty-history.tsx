import { FREE_HISTORY_DAYS } from "@lovesprig/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";

type EmptyHistoryProps = { hasLockedNotes: boolean };

export function EmptyHistory({ hasLockedNotes }: EmptyHistoryProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="albums"
      title={hasLockedNotes ? `No notes in the last ${FREE_HISTORY_DAYS} days` : "Your notes will collect here"}
      action={{ label: "Draw a note", icon: "brush", onPress: () => navigation.navigate("Canvas") }}
    />
  );
}
