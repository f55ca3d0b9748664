import { FIXED_ERROR_MESSAGES, signInSchema } from "@lovesprig/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AccountCard } from "@/components/account/account-card";
import { CURRENT_PASSWORD_PROPS, USERNAME_PROPS } from "@/components/account/field-props";
import { NoticeCard } from "@/components/account/notice-card";
import { SubmitButton } from "@/components/account/submit-button";
import { WelcomeLayout } from "@/components/account/welcome-layout";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import { SPACING } from "@/constants/theme";
import { useRequestForm } from "@/hooks/use-request-form";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";
import { formatRetryDelay } from "@/services/api/error-messages";
import { hasErrorCode } from "@/services/api/errors";

import type { StackScreenProps } from "./navigation/routes";

const SESSION_END_NOTICES = {
  passwordChanged: {
    title: "Your password was changed",
    message: "Sign in with the new one to send any waiting notes.",
  },
  accountDeleted: { title: "This account was deleted", message: "Its notes are gone from this phone too." },
  expired: { title: "You were signed out", message: "This phone hadn’t used Lovesprig for a year. Welcome back!" },
  replaced: {
    title: "You were signed out",
    message: "Too many other phones were signed in. Sign in again to send any waiting notes.",
  },
  signedOut: {
    title: "You were signed out",
    message: "It was done from another phone. Sign in again to send any waiting notes.",
  },
  unknown: { title: "You were signed out", message: "Sign in again to send any waiting notes." },
};

export function SignInScreen({ navigation }: StackScreenProps<"SignIn">): ReactNode {
  const services = useServices();
  const serverUrl = useStore(services.serverUrl);
  const sessionEndReason = useStore(services.sessionEndReason);
  const form = useRequestForm({
    schema: signInSchema,
    defaultValues: { username: "", password: "" },
    sendRequest: (request) => services.account.signIn(request),
    describeFailure: (error) => ({
      message: hasErrorCode(error, "RATE_LIMITED")
        ? `Sign-in failed, try again in ${formatRetryDelay(error)}`
        : FIXED_ERROR_MESSAGES.SIGN_IN_FAILED,
    }),
  });
  const openForm = (routeName: "CreateAccount" | "RecoverAccount"): void =>
    navigation.navigate(routeName, { username: form.getValues().username });
  return (
    <WelcomeLayout>
      {sessionEndReason && <NoticeCard icon="lock-closed" {...SESSION_END_NOTICES[sessionEndReason]} />}
      <AccountCard>
        <FormField {...form.getFieldProps("username")} {...USERNAME_PROPS} />
        <FormField {...form.getFieldProps("password")} {...CURRENT_PASSWORD_PROPS} label="Password" />
        <SubmitButton form={form} label="Sign in" />
        <Button
          label="Forgot password"
          variant="text"
          style={styles.recoveryButton}
          onPress={() => openForm("RecoverAccount")}
        />
      </AccountCard>
      <Button label="Create an account" variant="secondary" onPress={() => openForm("CreateAccount")} />
      <View style={styles.server}>
        <Text variant="caption" color="textMuted" align="center">
          {`Server: ${serverUrl?.replace(/^https:\/\//, "")}`}
        </Text>
        <Button label="Change server" variant="text" isCompact onPress={() => navigation.navigate("ChangeServer")} />
      </View>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  recoveryButton: { marginVertical: -SPACING.md },
  server: { marginTop: SPACING.md },
});
