import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/hooks/account/use-account";
import { useCouple } from "@/hooks/couple/use-couple";
import { useInstantDelivery } from "@/hooks/notifications/use-instant-delivery";
import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";
import { useResource } from "@/hooks/sync/use-resource";
import { useShowError } from "@/hooks/ui/use-show-error";

import { PromptRow } from "./prompt-row";

/** Until there is a note, it gives way to the recovery key's prompt. */
export function useNotificationPrompt(): ReactNode {
  const { shouldOffer, enableNotifications, dismissOffer } = useNotificationPermission();
  const { unconfirmedRecoveryKey } = useAccountState();
  const hasNotes = Boolean(useResource("feed")?.notes.length);
  const showError = useShowError();
  if (!shouldOffer || (unconfirmedRecoveryKey && !hasNotes)) return null;
  return (
    <PromptRow
      key="notifications"
      icon="notifications"
      label={t("onboarding.notificationPrompt")}
      detail={t("onboarding.notificationReason")}
      onPress={() => enableNotifications().catch(showError)}
      dismissal={{ label: t("onboarding.dismissNotificationPrompt"), onPress: () => dismissOffer().catch(showError) }}
    />
  );
}

/** It cannot be dismissed: only saving the key ends it. */
export function useRecoveryKeyPrompt(): ReactNode {
  const navigation = useNavigation();
  if (!useAccountState().unconfirmedRecoveryKey) return null;
  return (
    <PromptRow
      key="recoveryKey"
      icon="key"
      label={t("account.saveYourRecoveryKey")}
      detail={t("onboarding.recoveryKeyReason")}
      onPress={() => navigation.navigate("RecoveryKey")}
    />
  );
}

/** The row opens a dialog that states the cost. */
export function useInstantDeliveryPrompt(): ReactNode {
  const { shouldAsk, setEnabled } = useInstantDelivery();
  const { partner } = useCouple().couple;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!shouldAsk) return null;
  return (
    <>
      <PromptRow
        key="instantDelivery"
        icon="flash"
        label={t("onboarding.instantDeliveryPrompt")}
        detail={t("onboarding.instantDeliveryReason")}
        onPress={() => setIsDialogOpen(true)}
        dismissal={{ label: t("onboarding.dismissInstantDeliveryPrompt"), onPress: () => setEnabled(false) }}
      />
      {isDialogOpen && (
        <ConfirmDialog
          icon="flash"
          title={t("common.instantDelivery")}
          message={t("home.instantDeliveryMessage", { partnerName: partner.displayName })}
          confirmLabel={t("home.turnOn")}
          cancelLabel={t("home.noThanks")}
          onConfirm={() => setEnabled(true)}
          onClose={() => setEnabled(false)}
        >
          <Text variant="caption" color="textMuted" align="center">
            {t("home.instantDeliveryCaption")}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
