import { signInSchema } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AccountCard } from "@/components/forms/account-card";
import { CURRENT_PASSWORD_PROPS, getUsernameProps } from "@/components/forms/field-props";
import { NoticeCard } from "@/components/forms/notice-card";
import { SubmitButton } from "@/components/forms/submit-button";
import { WelcomeLayout } from "@/components/forms/welcome-layout";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import { SPACING } from "@/constants/theme";
import { useAccountCommands, useAccountState } from "@/hooks/account/use-account";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useRequestForm } from "@/hooks/ui/use-request-form";
import { getRetryDelayMinutes } from "@/services/errors/error-messages";
import { hasErrorCode } from "@/services/errors/errors";

export function SignInScreen({ navigation }: StackScreenProps<"SignIn">): ReactNode {
  const account = useAccountCommands();
  const { serverUrl, sessionEndReason } = useAccountState();
  const form = useRequestForm({
    schema: signInSchema,
    defaultValues: { username: "", password: "" },
    sendRequest: (request) => account.signIn(request),
    describeFailure: (error) => ({
      message: hasErrorCode(error, "RATE_LIMITED")
        ? t("errors.signInRateLimited", { count: getRetryDelayMinutes(error) })
        : t("errors.code.SIGN_IN_FAILED"),
    }),
  });
  const openForm = (routeName: "CreateAccount" | "RecoverAccount"): void =>
    navigation.navigate(routeName, { username: form.getValues().username });
  return (
    <WelcomeLayout>
      {sessionEndReason && (
        <NoticeCard
          icon="lock-closed"
          title={t(`account.sessionEnd.${sessionEndReason}.title`)}
          message={t(`account.sessionEnd.${sessionEndReason}.message`)}
        />
      )}
      <AccountCard>
        <FormField {...form.getFieldProps("username")} {...getUsernameProps()} />
        <FormField {...form.getFieldProps("password")} {...CURRENT_PASSWORD_PROPS} label={t("account.password")} />
        <SubmitButton form={form} label={t("common.signIn")} />
        <Button
          label={t("account.forgotPassword")}
          variant="text"
          style={styles.recoveryButton}
          onPress={() => openForm("RecoverAccount")}
        />
      </AccountCard>
      <Button label={t("account.createAnAccount")} variant="secondary" onPress={() => openForm("CreateAccount")} />
      <View style={styles.server}>
        <Text variant="caption" color="textMuted" align="center">
          {t("account.serverLabel", { address: serverUrl?.replace(/^https:\/\//, "") ?? "" })}
        </Text>
        <Button
          label={t("account.changeServer")}
          variant="text"
          isCompact
          onPress={() => navigation.navigate("ChangeServer")}
        />
      </View>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  recoveryButton: { marginVertical: -SPACING.md },
  server: { marginTop: SPACING.md },
});
