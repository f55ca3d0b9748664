import { createAccountSchema } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { getDisplayNameProps, getNewPasswordProps, getUsernameProps } from "@/components/forms/field-props";
import { FormLayout } from "@/components/forms/form-layout";
import { FormField } from "@/components/ui/text-field";
import { useAccountCommands } from "@/hooks/account/use-account";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useRequestForm } from "@/hooks/ui/use-request-form";
import { hasErrorCode } from "@/services/errors/errors";

const formSchema = createAccountSchema.omit({ timeZone: true });

export function CreateAccountScreen({ route }: StackScreenProps<"CreateAccount">): ReactNode {
  const account = useAccountCommands();
  const form = useRequestForm({
    schema: formSchema,
    defaultValues: { displayName: "", username: route.params.username, password: "" },
    sendRequest: (fields) => account.createAccount(fields),
    describeFailure: (error) => hasErrorCode(error, "USERNAME_TAKEN") && { fieldName: "username" },
  });
  return (
    <FormLayout
      form={form}
      icon="heart"
      title={t("account.createAnAccount")}
      message={t("account.createAccountMessage")}
      submitLabel={t("account.createAccount")}
    >
      <FormField
        {...form.getFieldProps("displayName")}
        {...getDisplayNameProps()}
        hint={t("account.displayNameHint")}
      />
      <FormField {...form.getFieldProps("username")} {...getUsernameProps()} hint={t("account.usernameHint")} />
      <FormField {...form.getFieldProps("password")} {...getNewPasswordProps()} label={t("account.password")} />
    </FormLayout>
  );
}
