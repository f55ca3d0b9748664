import { signInSchema } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ServerCaption } from "@/components/account/server-caption";
import { SessionEndNotice } from "@/components/account/session-end-notice";
import { AccountCard } from "@/components/forms/account-card";
import { AccountLayout } from "@/components/forms/account-layout";
import { CURRENT_PASSWORD_PROPS, getUsernameProps } from "@/components/forms/field-props";
import { SubmitButton } from "@/components/forms/submit-button";
import { Button } from "@/components/ui/button";
import { BackButton } from "@/components/ui/header";
import { Logo } from "@/components/ui/logo";
import { FormField } from "@/components/ui/text-field";
import { SPACING } from "@/constants/theme";
import { useAccountCommands, useAccountState } from "@/hooks/account/use-account";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useRequestForm } from "@/hooks/ui/use-request-form";
import { getRetryDelayMinutes } from "@/services/errors/error-messages";
import { hasErrorCode } from "@/services/errors/errors";

export function SignInScreen({ navigation }: StackScreenProps<"SignIn">): ReactNode {
  const account = useAccountCommands();
  const { sessionEndReason } = useAccountState();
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
  return (
    <AccountLayout
      artwork={<Logo size={72} />}
      title={t("account.welcomeBack")}
      message={t("account.signInMessage")}
      navigationButton={<BackButton />}
    >
      {sessionEndReason && sessionEndReason !== "accountDeleted" && <SessionEndNotice reason={sessionEndReason} />}
      <AccountCard>
        <FormField {...form.getFieldProps("username")} {...getUsernameProps()} autoFocus={!sessionEndReason} />
        <FormField {...form.getFieldProps("password")} {...CURRENT_PASSWORD_PROPS} label={t("account.password")} />
        <SubmitButton form={form} label={t("common.signIn")} />
        <Button
          label={t("account.forgotPassword")}
          variant="text"
          style={styles.recoveryButton}
          onPress={() => navigation.navigate("RecoverAccount", { username: form.getValues().username })}
        />
      </AccountCard>
      <ServerCaption />
    </AccountLayout>
  );
}

const styles = StyleSheet.create({ recoveryButton: { marginVertical: -SPACING.md } });
