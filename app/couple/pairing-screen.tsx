import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DeleteAccountDialog } from "@/components/account/delete-account-dialog";
import { SignOutButton } from "@/components/account/sign-out-button";
import { InviteCode } from "@/components/couple/invite-code";
import { JoinForm } from "@/components/couple/join-form";
import { AccountCard } from "@/components/forms/account-card";
import { DialogTrigger } from "@/components/forms/dialog-trigger";
import { NoticeCard } from "@/components/forms/notice-card";
import { WelcomeLayout } from "@/components/forms/welcome-layout";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useHasDissolutionNotice } from "@/hooks/couple/use-couple";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useSubscription } from "@/hooks/premium/use-subscription";
import { useResource } from "@/hooks/sync/use-resource";
import { createStylesHook } from "@/hooks/ui/use-theme";

export function PairingScreen({ navigation }: StackScreenProps<"Pairing">): ReactNode {
  const styles = useStyles();
  const hasDissolutionNotice = useHasDissolutionNotice();
  const username = useResource("profile")?.user.username ?? "";
  const subscription = useSubscription().data;
  return (
    <WelcomeLayout title={t("couple.pairWithYourPartner")} message={t("couple.pairingMessage")}>
      {hasDissolutionNotice && (
        <NoticeCard icon="leaf" title={t("couple.yourPairingHasEnded")} message={t("couple.dissolutionMessage")} />
      )}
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
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted" align="center">
          {t("couple.signedInAsUsername", { username })}
        </Text>
        <View style={styles.actions}>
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
        </View>
      </View>
    </WelcomeLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  separator: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginBottom: -SPACING.sm },
  separatorLine: { flex: 1, height: 1, backgroundColor: colors.border },
  footer: { marginTop: SPACING.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
}));
