import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import type { IconName } from "@/components/ui/icon";
import { ListRow, RowGroup, SwitchRow } from "@/components/ui/list-row";
import { useAccountCommands } from "@/hooks/account/use-account";
import { useCouple } from "@/hooks/couple/use-couple";
import { useInstantDelivery } from "@/hooks/notifications/use-instant-delivery";
import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";
import { useShowError } from "@/hooks/ui/use-show-error";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import { getErrorMessage } from "@/services/errors/error-messages";

type NotificationSwitchProps = {
  field: "notifyNotes" | "notifyDates" | "notifyPlant";
  icon: IconName;
  title: string;
  detail: string;
};

/** Shows the requested value while it is being saved, and the stored value otherwise, which reverts a failure. */
function NotificationSwitch({ field, ...rowProps }: NotificationSwitchProps): ReactNode {
  const account = useAccountCommands();
  const { user } = useCouple();
  const showToast = useShowToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (isEnabled: boolean) => account.updateUser({ [field]: isEnabled }),
    onError: (error) => showToast(t("notifications.notSavedError", { error: getErrorMessage(error) })),
  });
  return <SwitchRow {...rowProps} value={isPending ? variables : user[field]} onChange={mutate} />;
}

export function NotificationSettings(): ReactNode {
  const { isDenied, enableNotifications } = useNotificationPermission();
  const instantDelivery = useInstantDelivery();
  const switches = [
    {
      field: "notifyNotes",
      icon: "mail",
      title: t("notifications.channel.notes"),
      detail: t("notifications.whenPartnerSendsOne"),
    },
    {
      field: "notifyDates",
      icon: "calendar",
      title: t("notifications.channel.dates"),
      detail: t("common.reminderSchedule"),
    },
    {
      field: "notifyPlant",
      icon: "water",
      title: t("notifications.channel.plant"),
      detail: t("notifications.whenPlantGetsThirsty"),
    },
  ] as const;
  const showError = useShowError();
  return (
    <RowGroup title={t("notifications.notifications")}>
      {isDenied && (
        <ListRow
          icon="notifications-off"
          title={t("notifications.enableNotifications")}
          detail={t("notifications.permissionDeniedDetail")}
          onPress={() => enableNotifications().catch(showError)}
        />
      )}
      {switches.map((props) => (
        <NotificationSwitch key={props.field} {...props} />
      ))}
      {instantDelivery.isSupported && (
        <SwitchRow
          icon="flash"
          title={t("common.instantDelivery")}
          detail={isDenied ? t("notifications.needsNotificationsEnabled") : t("notifications.instantDeliveryDetail")}
          value={instantDelivery.isEnabled && !isDenied}
          disabled={isDenied}
          onChange={instantDelivery.setEnabled}
        />
      )}
    </RowGroup>
  );
}
