import { FREE_WIDGET_STYLE } from "@lovesprig/core";
import { getActiveLocale, LANGUAGE_DEFINITIONS, t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { DeletePairedAccountDialog } from "@/components/account/delete-account-dialog";
import { SignOutDialog } from "@/components/account/sign-out-dialog";
import { CoupleSummary } from "@/components/couple/couple-summary";
import { UnpairDialog } from "@/components/couple/unpair-dialog";
import { ExportDialog } from "@/components/export/export-dialog";
import { NotificationSettings } from "@/components/notifications/notification-settings";
import { SubscriptionRow } from "@/components/premium/subscription-row";
import { PrivacySettings } from "@/components/privacy/privacy-settings";
import { AboutSettings } from "@/components/settings/about-settings";
import { DialogRow } from "@/components/settings/dialog-row";
import { Banner } from "@/components/ui/banner";
import { BackButton, Header } from "@/components/ui/header";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { useAccountState } from "@/hooks/account/use-account";
import { useCouple } from "@/hooks/couple/use-couple";
import { useIsOnline } from "@/hooks/device/use-device-state";
import type { StackScreenProps } from "@/hooks/navigation/routes";

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactNode {
  const { user, couple, hasPremium } = useCouple();
  const isOnline = useIsOnline();
  const hasUnconfirmedKey = useAccountState().unconfirmedRecoveryKey !== null;
  return (
    <Screen>
      <Header title={t("home.settings")} left={<BackButton />} />
      <ScrollContent>
        {!isOnline && <Banner icon="cloud-offline" message={t("settings.offlineBanner")} />}
        <CoupleSummary />
        <RowGroup>
          <ListRow
            icon="person"
            title={t("forms.yourName")}
            detail={user.displayName}
            onPress={() => navigation.navigate("DisplayName")}
          />
          <ListRow
            icon="language"
            title={t("settings.language")}
            detail={LANGUAGE_DEFINITIONS[getActiveLocale().language].name}
            onPress={() => navigation.navigate("Language")}
          />
          <SubscriptionRow />
        </RowGroup>
        <NotificationSettings />
        <RowGroup title={t("settings.widgets")}>
          <ListRow
            icon="color-palette"
            title={t("widgets.widgetStyle")}
            detail={t(`widgets.style.${hasPremium ? couple.widgetStyle : FREE_WIDGET_STYLE}`)}
            onPress={() => navigation.navigate("WidgetStyle")}
          />
          <ListRow
            icon="grid"
            title={t("widgets.addWidgets")}
            detail={t("settings.widgetsDetail")}
            onPress={() => navigation.navigate("WidgetGuide")}
          />
        </RowGroup>
        <PrivacySettings />
        <RowGroup title={t("settings.account")}>
          <ListRow icon="at" title={t("forms.username")} detail={user.username} />
          <ListRow
            icon="lock-closed"
            title={t("account.changePassword")}
            onPress={() => navigation.navigate("ChangePassword")}
          />
          <ListRow
            icon="key"
            title={hasUnconfirmedKey ? t("account.saveYourRecoveryKey") : t("account.newRecoveryKey")}
            detail={hasUnconfirmedKey ? t("settings.unconfirmedKeyDetail") : t("settings.recoveryKeyDetail")}
            onPress={() => navigation.navigate(hasUnconfirmedKey ? "RecoveryKey" : "ReplaceRecoveryKey")}
          />
          <DialogRow icon="log-out" title={t("account.signOut")} dialog={SignOutDialog} />
        </RowGroup>
        <RowGroup title={t("settings.yourData")}>
          <DialogRow
            icon="download"
            title={t("settings.exportNotes")}
            detail={t("settings.exportDetail")}
            dialog={ExportDialog}
          />
          <DialogRow icon="heart-dislike" title={t("couple.unpair")} isDestructive dialog={UnpairDialog} />
          <DialogRow icon="trash" title={t("common.deleteAccount")} isDestructive dialog={DeletePairedAccountDialog} />
        </RowGroup>
        <AboutSettings />
      </ScrollContent>
    </Screen>
  );
}
