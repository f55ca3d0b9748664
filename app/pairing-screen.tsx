import type { ReactNode } from "react";
import { View } from "react-native";

import { AccountCard } from "@/components/account/account-card";
import { DeleteAccountDialog } from "@/components/account/delete-account-dialog";
import { DialogTrigger } from "@/components/account/dialog-trigger";
import { InviteCode } from "@/components/account/invite-code";
import { JoinForm } from "@/components/account/join-form";
import { NoticeCard } from "@/components/account/notice-card";
import { SignOutButton } from "@/components/account/sign-out-button";
import { WelcomeLayout } from "@/components/account/welcome-layout";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useResource } from "@/hooks/use-resource";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";
import { useSubscription } from "@/hooks/use-subscription";
import { createStylesHook } from "@/hooks/use-theme";

import type { StackScreenProps } from "./navigation/routes";

export function PairingScreen({ navigation }: StackScreenProps<"Pairing">): ReactNode {
  const styles = useStyles();
  const { hasDissolutionNotice } = useStore(useServices().preferences);
  const username = useResource("profile")?.user.username ?? "";
  const subscription = useSubscription().data;
  return (
    <WelcomeLayout title="Pair with your partner" message="Send them your code, or enter theirs.">
      {hasDissolutionNotice && (
        <NoticeCard
          icon="leaf"
          title="Your pairing has ended"
          message="The notes, dates and plant you shared are no longer here. Take all the time you need. You can pair again whenever you’re ready."
        />
      )}
      <AccountCard>
        <InviteCode />
        <View aria-hidden style={styles.separator}>
          <View style={styles.separatorLine} />
          <Text variant="label" color="textMuted">
            or
          </Text>
          <View style={styles.separatorLine} />
        </View>
        <JoinForm />
      </AccountCard>
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted" align="center">{`Signed in as ${username}`}</Text>
        <View style={styles.actions}>
          {subscription && (
            <Button label="Subscription" variant="text" isCompact onPress={() => navigation.navigate("Paywall")} />
          )}
          <SignOutButton />
          <DialogTrigger dialog={DeleteAccountDialog}>
            {(openDialog) => <Button label="Delete account" variant="dangerText" isCompact onPress={openDialog} />}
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
