import type { DeviceSession } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SignOutDialog } from "@/components/account/sign-out-dialog";
import { RevokeSessionDialog } from "@/components/privacy/revoke-session-dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { BackButton, Header } from "@/components/ui/header";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useSessions } from "@/hooks/account/use-sessions";
import { useClock } from "@/hooks/device/use-clock";
import { useIsOnline } from "@/hooks/device/use-device-state";
import { getErrorMessage } from "@/services/errors/error-messages";
import { formatPastInstant } from "@/services/formatting/format-time";

function getDeviceName({ deviceName }: DeviceSession): string {
  return deviceName ?? t("privacy.unnamedPhone");
}

export function SessionsScreen(): ReactNode {
  const clockReading = useClock();
  const isOnline = useIsOnline();
  const { sessions, error, isFetching, reloadSessions, revokeSession } = useSessions();
  const [selectedSession, setSelectedSession] = useState<DeviceSession | null>(null);
  const closeDialog = (): void => setSelectedSession(null);

  function renderRow(session: DeviceSession): ReactNode {
    const detailLines = [
      t("privacy.signedInAt", { time: formatPastInstant(session.createdAt, clockReading) }),
      !session.isCurrent && t("privacy.lastUsedAt", { time: formatPastInstant(session.lastUsedAt, clockReading) }),
    ];
    return (
      <ListRow
        key={session.id}
        icon="phone-portrait"
        title={getDeviceName(session)}
        detail={detailLines.filter(Boolean).join("\n")}
        onPress={() => setSelectedSession(session)}
      />
    );
  }

  function renderContent(): ReactNode {
    if (!sessions && !error) return <Spinner size="large" label={t("common.loading")} style={styles.spinner} />;
    if (!sessions)
      return (
        <EmptyState
          icon="cloud-offline"
          title={t("privacy.phonesFailure")}
          message={isOnline ? getErrorMessage(error) : t("privacy.phonesOffline")}
          action={
            isOnline ? { label: t("common.tryAgain"), isLoading: isFetching, onPress: reloadSessions } : undefined
          }
        />
      );
    const otherSessions = sessions.filter(({ isCurrent }) => !isCurrent);
    return (
      <>
        <RowGroup title={t("privacy.thisPhone")}>
          {sessions.filter(({ isCurrent }) => isCurrent).map(renderRow)}
        </RowGroup>
        {otherSessions.length > 0 && (
          <RowGroup title={t("privacy.otherPhones")}>{otherSessions.map(renderRow)}</RowGroup>
        )}
        <Text variant="caption" color="textMuted" style={styles.advice}>
          {otherSessions.length > 0 ? t("privacy.phonesAdvice") : t("privacy.noOtherPhones")}
        </Text>
      </>
    );
  }

  return (
    <Screen>
      <Header title={t("privacy.phones")} left={<BackButton />} />
      <ScrollContent>{renderContent()}</ScrollContent>
      {selectedSession?.isCurrent && <SignOutDialog onClose={closeDialog} />}
      {selectedSession?.isCurrent === false && (
        <RevokeSessionDialog
          deviceName={getDeviceName(selectedSession)}
          revokeSession={() => revokeSession(selectedSession.id)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 }, advice: { paddingHorizontal: SPACING.lg } });
