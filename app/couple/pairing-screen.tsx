import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DeleteAccountDialog } from "@/components/account/delete-account-dialog";
import { SignOutButton } from "@/components/account/sign-out-button";
import { InvitationCard, RedemptionCard } from "@/components/couple/invitation-card";
import { InviteCode } from "@/components/couple/invite-code";
import { JoinForm } from "@/components/couple/join-form";
import { AccountCard } from "@/components/forms/account-card";
import { AccountLayout } from "@/components/forms/account-layout";
import { DialogTrigger } from "@/components/forms/dialog-trigger";
import { LinkRow } from "@/components/forms/link-row";
import { NoticeCard } from "@/components/forms/notice-card";
import { Button } from "@/components/ui/button";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useAccountState } from "@/hooks/account/use-account";
import { useHasDissolutionNotice } from "@/hooks/couple/use-couple";
import { useReceivedInvitation } from "@/hooks/invitations/use-received-invitation";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useSubscription } from "@/hooks/premium/use-subscription";
import { useResource } from "@/hooks/sync/use-resource";
import { createStylesHook } from "@/hooks/ui/use-theme";

export function PairingScreen({ navigation }: StackScreenProps<"Pairing">): ReactNode {
  const styles = useStyles();
  const hasDissolutionNotice = useHasDissolutionNotice();
  const username = useResource("profile")?.user.username ?? "";
  const subscription = useSubscription().data;
  const invitation = useReceivedInvitation();
  const { serverUrl } = useAccountState();

  function renderCard(): ReactNode {
    if (invitation?.isAccepted && invitation.serverUrl === serverUrl) return <RedemptionCard />;
    if (invitation) return <InvitationCard key={invitation.serverUrl} invitation={invitation} />;
    return (
      <AccountCard>
        <InviteCode />
        <View aria-hidden style={styles.separator}>
          <View style={styles.separatorLine} />
          <Text variant="label" color="textMuted">
            {t("couple.or")}
          </Text>
          <View style={styles.separatorLine} />
        </View>
        <JoinForm />
      </AccountCard>
    );
  }

  return (
    <AccountLayout
      artwork={invitation && <Logo size={96} />}
      title={invitation ? t("onboarding.invitation.title") : t("couple.pairWithYourPartner")}
      message={invitation ? t("forms.tagline") : t("couple.pairingMessage")}
      isMessageHandwritten={invitation !== null}
    >
      {hasDissolutionNotice && !invitation && (
        <NoticeCard icon="leaf" title={t("couple.yourPairingHasEnded")} message={t("couple.dissolutionMessage")} />
      )}
      {renderCard()}
      <LinkRow caption={t("couple.signedInAsUsername", { username })}>
        {subscription && (
          <Button
            label={t("premium.subscription")}
            variant="text"
            isCompact
            onPress={() => navigation.navigate("Paywall")}
          />
        )}
        <SignOutButton />
        <DialogTrigger dialog={DeleteAccountDialog}>
          {(openDialog) => (
            <Button label={t("common.deleteAccount")} variant="dangerText" isCompact onPress={openDialog} />
          )}
        </DialogTrigger>
      </LinkRow>
    </AccountLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  separator: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginVertical: -SPACING.sm },
  separatorLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));
