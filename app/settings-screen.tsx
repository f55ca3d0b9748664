import { FREE_WIDGET_STYLE } from "@lovesprig/core";
import type { ReactNode } from "react";

import { DeletePairedAccountDialog } from "@/components/account/delete-account-dialog";
import { ExportDialog } from "@/components/account/export-dialog";
import { SignOutDialog } from "@/components/account/sign-out-dialog";
import { UnpairDialog } from "@/components/account/unpair-dialog";
import { CoupleSummary } from "@/components/settings/couple-summary";
import { DialogRow } from "@/components/settings/dialog-row";
import { NotificationSettings } from "@/components/settings/notification-settings";
import { SubscriptionRow } from "@/components/settings/subscription-row";
import { Banner } from "@/components/ui/banner";
import { BackButton, Header } from "@/components/ui/header";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { WIDGET_STYLE_LABELS } from "@/constants/widget-styles";
import { useCouple } from "@/hooks/use-couple";
import { useIsOnline } from "@/hooks/use-device-state";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";

import type { StackScreenProps } from "./navigation/routes";

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactNode {
  const { user, couple, hasPremium } = useCouple();
  const isOnline = useIsOnline();
  const hasUnconfirmedKey = Boolean(useStore(useServices().session)?.unconfirmedRecoveryKey);
  return (
    <Screen>
      <Header title="Settings" left={<BackButton />} />
      <ScrollContent>
        {!isOnline && <Banner icon="cloud-offline" message="You’re offline. Reconnect to make changes." />}
        <CoupleSummary />
        <RowGroup>
          <ListRow
            icon="person"
            title="Your name"
            detail={user.displayName}
            onPress={() => navigation.navigate("DisplayName")}
          />
          <SubscriptionRow />
        </RowGroup>
        <NotificationSettings />
        <RowGroup title="Widgets">
          <ListRow
            icon="color-palette"
            title="Widget style"
            detail={WIDGET_STYLE_LABELS[hasPremium ? couple.widgetStyle : FREE_WIDGET_STYLE]}
            onPress={() => navigation.navigate("WidgetStyle")}
          />
          <ListRow
            icon="grid"
            title="Add widgets"
            detail="Notes and dates on your home screen"
            onPress={() => navigation.navigate("WidgetGuide")}
          />
        </RowGroup>
        <RowGroup title="Account">
          <ListRow icon="at" title="Username" detail={user.username} />
          <ListRow icon="lock-closed" title="Change password" onPress={() => navigation.navigate("ChangePassword")} />
          <ListRow
            icon="key"
            title="New recovery key"
            detail={hasUnconfirmedKey ? "Your new key is waiting to be saved" : "If you’ve lost the one you saved"}
            onPress={() => navigation.navigate(hasUnconfirmedKey ? "RecoveryKey" : "ReplaceRecoveryKey")}
          />
          <DialogRow icon="log-out" title="Sign out" dialog={SignOutDialog} />
        </RowGroup>
        <RowGroup title="Your data">
          <DialogRow
            icon="download"
            title="Export notes"
            detail="Every note and date, in one file"
            dialog={ExportDialog}
          />
          <DialogRow icon="heart-dislike" title="Unpair" isDestructive dialog={UnpairDialog} />
          <DialogRow icon="trash" title="Delete account" isDestructive dialog={DeletePairedAccountDialog} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
