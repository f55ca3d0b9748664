import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { ListRow, RowGroup, SwitchRow } from "@/components/ui/list-row";
import { useCouple } from "@/hooks/couple/use-couple";
import { usePrivacySettings } from "@/hooks/privacy/use-privacy-settings";
import { useShowError } from "@/hooks/ui/use-show-error";
import { useShowToast } from "@/hooks/ui/use-show-toast";

export function PrivacySettings(): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const showError = useShowError();
  const { apiLevel } = useCouple();
  const { isAppLockEnabled, isWidgetNoteHidden, setAppLockEnabled, setWidgetNoteHidden } = usePrivacySettings();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const lockChange = useMutation({
    mutationFn: setAppLockEnabled,
    onSuccess: (result, isEnabled) => {
      if (isEnabled && result === "unavailable") showToast(t("privacy.needsPasscode"));
      setIsOfferOpen(isEnabled && result === "granted" && !isWidgetNoteHidden);
    },
    onError: showError,
  });

  function changeWidgetSetting(isHidden: boolean): void {
    setIsOfferOpen(false);
    setWidgetNoteHidden(isHidden).catch(showError);
  }

  return (
    <>
      <RowGroup title={t("privacy.title")}>
        <SwitchRow
          icon="finger-print"
          title={t("privacy.appLock")}
          detail={t("privacy.appLockDetail")}
          value={lockChange.isPending ? lockChange.variables : isAppLockEnabled}
          disabled={lockChange.isPending}
          onChange={lockChange.mutate}
        />
        <SwitchRow
          icon="eye-off"
          title={t("privacy.hideWidgetNote")}
          detail={t("privacy.hideWidgetNoteDetail")}
          value={isWidgetNoteHidden}
          onChange={changeWidgetSetting}
        />
        {apiLevel >= 2 && (
          <ListRow
            icon="phone-portrait"
            title={t("privacy.phones")}
            detail={t("privacy.phonesDetail")}
            onPress={() => navigation.navigate("Sessions")}
          />
        )}
      </RowGroup>
      {isOfferOpen && (
        <ConfirmDialog
          icon="eye-off"
          title={t("privacy.widgetOfferTitle")}
          message={t("privacy.widgetOfferMessage")}
          confirmLabel={t("privacy.widgetOfferConfirm")}
          cancelLabel={t("privacy.widgetOfferDecline")}
          onConfirm={() => changeWidgetSetting(true)}
          onClose={() => setIsOfferOpen(false)}
        />
      )}
    </>
  );
}
