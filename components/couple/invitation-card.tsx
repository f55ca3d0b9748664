import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";

import { UnsavedKeyWarning } from "@/components/account/unsaved-key-warning";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorMessage } from "@/components/ui/error-message";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/theme";
import { useAccountState } from "@/hooks/account/use-account";
import { useInvitationCommands } from "@/hooks/invitations/use-received-invitation";
import { playHaptic } from "@/hooks/ui/haptics";
import { useShowError } from "@/hooks/ui/use-show-error";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { formatServerAddress, isCodeRefusal } from "@/services/account/invitation-links";
import { getErrorMessage } from "@/services/errors/error-messages";
import type { ReceivedInvitation } from "@/services/storage/received-invitation";

type DiscardButtonProps = { label: string; disabled?: boolean };

function DiscardButton(props: DiscardButtonProps): ReactNode {
  const invitations = useInvitationCommands();
  const showError = useShowError();
  return (
    <Button
      {...props}
      variant="text"
      style={useStyles().discardButton}
      onPress={() => invitations.discardInvitation().catch(showError)}
    />
  );
}

type InvitationCardProps = { invitation: ReceivedInvitation; onAccept?: () => void };

/** The confirmation that names the server. A link changes nothing until it is accepted here. */
export function InvitationCard({ invitation, onAccept }: InvitationCardProps): ReactNode {
  const styles = useStyles();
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
      <Text variant="heading" color="primary" align="center" style={styles.address}>
        {formatServerAddress(invitation.serverUrl)}
      </Text>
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
      <DiscardButton label={t("onboarding.notNow")} disabled={isPending} />
    </Card>
  );
}

/** Redeems the accepted invitation on mount. */
export function RedemptionCard(): ReactNode {
  const styles = useStyles();
  const invitations = useInvitationCommands();
  const { mutate, error } = useMutation({
    mutationFn: () => invitations.redeemInvitation(),
    onSuccess: () => playHaptic("success"),
  });
  useEffect(() => mutate(), [mutate]);
  return (
    <Card style={[styles.card, styles.redemptionCard]}>
      {!error && <Spinner size="large" />}
      <Text variant="heading" align="center">
        {error ? t("onboarding.invitation.failureTitle") : t("onboarding.invitation.joining")}
      </Text>
      {error && (
        <>
          <Text role="alert" color="textMuted" align="center">
            {getErrorMessage(error)}
          </Text>
          {!isCodeRefusal(error) && <Button label={t("common.tryAgain")} onPress={mutate} />}
          <DiscardButton label={t("onboarding.invitation.useAnotherCode")} />
        </>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md },
  redemptionCard: { paddingVertical: SPACING.xl },
  address: {
    padding: SPACING.md,
    borderRadius: RADII.control,
    overflow: "hidden",
    backgroundColor: colors.surfaceTint,
  },
  discardButton: { marginVertical: -SPACING.sm },
}));
