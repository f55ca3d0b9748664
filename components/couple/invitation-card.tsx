import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { UnsavedKeyWarning } from "@/components/account/unsaved-key-warning";
import { NoticeCard } from "@/components/forms/notice-card";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorMessage } from "@/components/ui/error-message";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useAccountState } from "@/hooks/account/use-account";
import { useInvitationCommands } from "@/hooks/invitations/use-received-invitation";
import { playHaptic } from "@/hooks/ui/haptics";
import { useShowError } from "@/hooks/ui/use-show-error";
import { formatServerAddress, isCodeRefusal } from "@/services/account/invitation-links";
import { getErrorMessage } from "@/services/errors/error-messages";
import type { ReceivedInvitation } from "@/services/storage/received-invitation";

function useDiscardInvitation(): () => Promise<void> {
  const invitations = useInvitationCommands();
  const showError = useShowError();
  return () => invitations.discardInvitation().catch(showError);
}

type InvitationCardProps = { invitation: ReceivedInvitation; onAccept?: () => void };

/** The confirmation that names the server. A link changes nothing until it is accepted here. */
export function InvitationCard({ invitation, onAccept }: InvitationCardProps): ReactNode {
  const discardInvitation = useDiscardInvitation();
  const invitations = useInvitationCommands();
  const { isSignedIn, serverUrl } = useAccountState();
  const needsSignOut = isSignedIn && serverUrl !== null && serverUrl !== invitation.serverUrl;
  const {
    mutate,
    data: result,
    error,
    isPending,
  } = useMutation({
    mutationFn: () => invitations.acceptInvitation(invitation),
    onSuccess: (changeResult) => changeResult === "changed" && onAccept?.(),
  });
  const acceptLabel = invitation.isAccepted ? t("onboarding.continue") : t("onboarding.invitation.accept");
  return (
    <Card style={styles.card}>
      <Text color="textMuted" align="center">
        {t("onboarding.invitation.message")}
      </Text>
      <View style={styles.address}>
        <Icon name="server" size={18} color="textMuted" />
        <Text variant="heading" style={styles.addressText}>
          {formatServerAddress(invitation.serverUrl)}
        </Text>
      </View>
      {needsSignOut && (
        <>
          <Text align="center">
            {t("onboarding.invitation.otherServer", { address: formatServerAddress(serverUrl) })}
          </Text>
          <UnsavedKeyWarning />
        </>
      )}
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      {(result === "insecure" || result === "unreachable") && (
        <ErrorMessage message={t(`onboarding.invitation.${result}`)} />
      )}
      <Button
        label={needsSignOut ? t("onboarding.invitation.signOutAndAccept") : acceptLabel}
        isLoading={isPending}
        onPress={mutate}
      />
      <Button
        label={t("onboarding.notNow")}
        variant="text"
        disabled={isPending}
        style={styles.discardButton}
        onPress={discardInvitation}
      />
    </Card>
  );
}

/** Redeems the accepted invitation on mount. */
export function RedemptionCard(): ReactNode {
  const discardInvitation = useDiscardInvitation();
  const invitations = useInvitationCommands();
  const { mutate, error } = useMutation({
    mutationFn: () => invitations.redeemInvitation(),
    onSuccess: () => playHaptic("success"),
  });
  useEffect(() => mutate(), [mutate]);
  if (!error)
    return (
      <Card style={[styles.card, styles.redemptionCard]}>
        <Spinner size="large" />
        <Text variant="heading" align="center">
          {t("onboarding.invitation.joining")}
        </Text>
      </Card>
    );
  return (
    <NoticeCard icon="mail-open" title={t("onboarding.invitation.failureTitle")} message={getErrorMessage(error)}>
      {isCodeRefusal(error) ? (
        <Text color="textMuted">{t("onboarding.invitation.refusalAdvice")}</Text>
      ) : (
        <Button label={t("common.tryAgain")} onPress={mutate} />
      )}
      <Button label={t("onboarding.invitation.useAnotherCode")} variant="secondary" onPress={discardInvitation} />
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  redemptionCard: { paddingVertical: SPACING.xl },
  address: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  addressText: { flexShrink: 1 },
  discardButton: { marginVertical: -SPACING.sm },
});
