import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { LegalLinks } from "@/components/account/legal-links";
import { ServerCaption } from "@/components/account/server-caption";
import { getDisplayNameProps, getNewPasswordProps, getUsernameProps } from "@/components/forms/field-props";
import { FormLayout } from "@/components/forms/form-layout";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/text-field";
import { useAccountForm } from "@/hooks/account/use-account-form";
import { useReceivedInvitation } from "@/hooks/invitations/use-received-invitation";
import type { StackScreenProps } from "@/hooks/navigation/routes";

export function CreateAccountScreen({ navigation }: StackScreenProps<"CreateAccount">): ReactNode {
  const form = useAccountForm();
  const isInvited = useReceivedInvitation()?.isAccepted === true;
  // Without an icon, all three fields fit above the keyboard.
  return (
    <FormLayout
      form={form}
      title={t("account.createAnAccount")}
      message={isInvited ? t("onboarding.invitation.accountMessage") : t("account.createAccountMessage")}
      submitLabel={t("account.createAccount")}
      footer={
        <>
          <LegalLinks />
          {isInvited && (
            <Button
              label={t("onboarding.haveAccount")}
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate("SignIn")}
            />
          )}
          <ServerCaption />
        </>
      }
    >
      <FormField
        {...form.getFieldProps("displayName")}
        {...getDisplayNameProps()}
        hint={t("account.displayNameHint")}
        autoFocus
      />
      <FormField {...form.getFieldProps("username")} {...getUsernameProps()} hint={t("account.usernameHint")} />
      <FormField {...form.getFieldProps("password")} {...getNewPasswordProps()} label={t("account.password")} />
    </FormLayout>
  );
}
