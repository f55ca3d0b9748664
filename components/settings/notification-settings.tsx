import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ListRow, RowGroup, SwitchRow } from "@/components/ui/list-row";
import { useShowToast } from "@/components/ui/toast";
import { useCouple } from "@/hooks/use-couple";
import { useInstantDelivery } from "@/hooks/use-instant-delivery";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { useServices } from "@/hooks/use-services";
import { useShowError } from "@/hooks/use-show-error";
import { getErrorMessage } from "@/services/api/error-messages";

const NOTIFICATION_SWITCHES = [
  { field: "notifyNotes", icon: "mail", title: "New notes", detail: "When your partner sends one" },
  { field: "notifyDates", icon: "calendar", title: "Anniversaries", detail: "The day before and on the day" },
  { field: "notifyPlant", icon: "water", title: "Plant reminders", detail: "When your plant gets thirsty" },
] as const;

type NotificationSwitchProps = (typeof NOTIFICATION_SWITCHES)[number];

/** Shows the requested value while it is being saved, and the stored value otherwise, which reverts a failure. */
function NotificationSwitch({ field, ...rowProps }: NotificationSwitchProps): ReactNode {
  const { account } = useServices();
  const { user } = useCouple();
  const showToast = useShowToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (isEnabled: boolean) => account.updateUser({ [field]: isEnabled }),
    onError: (error) => showToast(`Not saved. ${getErrorMessage(error)}`),
  });
  return <SwitchRow {...rowProps} value={isPending ? variables : user[field]} onChange={mutate} />;
}

export function NotificationSettings(): ReactNode {
  const { isDenied, enableNotifications } = useNotificationPermission();
  const instantDelivery = useInstantDelivery();
  const showError = useShowError();
  return (
    <RowGroup title="Notifications">
      {isDenied && (
        <ListRow
          icon="notifications-off"
          title="Enable notifications"
          detail="They’re off on this phone. Notes still arrive while the app is open."
          onPress={() => enableNotifications().catch(showError)}
        />
      )}
      {NOTIFICATION_SWITCHES.map((props) => (
        <NotificationSwitch key={props.field} {...props} />
      ))}
      {instantDelivery.isSupported && (
        <SwitchRow
          icon="flash"
          title="Instant delivery"
          detail={
            isDenied
              ? "Needs notifications to be enabled"
              : "Get notes right away while the app is closed. Uses more battery."
          }
          value={instantDelivery.isEnabled && !isDenied}
          disabled={isDenied}
          onChange={instantDelivery.setEnabled}
        />
      )}
    </RowGroup>
  );
}
