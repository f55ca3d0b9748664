import { t } from "@lovesprig/locales";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SampleWidget } from "@/components/account/sample-widget";
import { SessionEndNotice } from "@/components/account/session-end-notice";
import { InvitationCard } from "@/components/couple/invitation-card";
import { AccountLayout } from "@/components/forms/account-layout";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SIZES, SPACING } from "@/constants/theme";
import { useAccountState } from "@/hooks/account/use-account";
import { useReceivedInvitation } from "@/hooks/invitations/use-received-invitation";
import type { StackScreenProps } from "@/hooks/navigation/routes";

const WIDGET_WIDTH_RATIO = 0.56;
const MAX_WIDGET_SIZE = 230;
const COMPACT_WIDGET_SIZE = 150;

export function WelcomeScreen({ navigation }: StackScreenProps<"Welcome">): ReactNode {
  const { serverUrl, sessionEndReason } = useAccountState();
  const invitation = useReceivedInvitation();
  const widgetSize = Math.min(MAX_WIDGET_SIZE, Math.round(useWindowDimensions().width * WIDGET_WIDTH_RATIO));
  const needsSignIn = sessionEndReason !== null && sessionEndReason !== "accountDeleted" && !invitation;
  useEffect(() => void (needsSignIn && navigation.navigate("SignIn")), [needsSignIn, navigation]);
  // A link can arrive while a form is open.
  useEffect(() => {
    if (invitation?.isAccepted === false && !navigation.isFocused()) navigation.popTo("Welcome");
  }, [invitation, navigation]);

  function openForm(routeName: "CreateAccount" | "EnterCode" | "SignIn"): void {
    if (serverUrl) navigation.navigate(routeName);
    else navigation.navigate("ChangeServer", { nextRouteName: routeName });
  }

  return (
    <AccountLayout
      artwork={<SampleWidget size={widgetSize} />}
      compactArtwork={<SampleWidget size={COMPACT_WIDGET_SIZE} />}
      title={invitation ? t("onboarding.invitation.title") : t("common.appName")}
      message={invitation ? t("forms.tagline") : t("onboarding.welcomeMessage")}
      isMessageHandwritten={invitation !== null}
    >
      {invitation ? (
        <InvitationCard
          key={invitation.serverUrl}
          invitation={invitation}
          onAccept={() => navigation.navigate("CreateAccount")}
        />
      ) : (
        <View style={styles.actions}>
          {sessionEndReason === "accountDeleted" && <SessionEndNotice reason={sessionEndReason} />}
          <Button label={t("onboarding.getStarted")} onPress={() => openForm("CreateAccount")} />
          <Button label={t("onboarding.haveCode")} variant="secondary" onPress={() => openForm("EnterCode")} />
          <View>
            <Button label={t("common.signIn")} variant="text" onPress={() => openForm("SignIn")} />
            <Touchable style={styles.serverLink} onPress={() => navigation.navigate("ChangeServer")}>
              <Text variant="caption" color="textMuted" align="center">
                {t("onboarding.serverSettings")}
              </Text>
            </Touchable>
          </View>
        </View>
      )}
    </AccountLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  serverLink: {
    minHeight: SIZES.touchTarget,
    alignSelf: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
  },
});
