import { t } from "@lovesprig/locales";
import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";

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
      title={t("forms.discardYourChangesQuestion")}
      message={t("forms.discardMessage")}
      isDestructive
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
