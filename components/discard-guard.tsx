import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { ConfirmDialog } from "./ui/dialog";

type DiscardGuardProps = { hasUnsavedChanges: boolean };

/** Asks for confirmation before any navigation, including a swipe or Android's back button, removes the screen. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction || !hasUnsavedChanges) return null;
  return (
    <ConfirmDialog
      icon="create"
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      isDestructive
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
