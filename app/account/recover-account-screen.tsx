import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { CODE_PROPS, getNewPasswordProps, getUsernameProps } from "@/components/forms/field-props";
import { FormLayout } from "@/components/forms/form-layout";
import { FormField } from "@/components/ui/text-field";
import { useAccountCommands } from "@/hooks/account/use-account";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useRequestForm } from "@/hooks/ui/use-request-form";
import { recoveryFormSchema } from "@/services/account/shared-messages";
import { hasErrorCode } from "@/services/errors/errors";

export function RecoverAccountScreen({ route }: StackScreenProps<"RecoverAccount">): ReactNode {
  const account = useAccountCommands();
  const form = useRequestForm({
    schema: recoveryFormSchema,
    defaultValues: { recoveryKey: "", username: route.params.username, password: "" },
    sendRequest: (request) => account.recoverAccount(request),
    describeFailure: (error) =>
      hasErrorCode(error, "SIGN_IN_FAILED") && {
        fieldName: "recoveryKey",
        message: t("account.recoveryFailure"),
      },
  });
  // Password managers take the field before the password as the username.
  return (
    <FormLayout
      form={form}
      icon="key"
      title={t("account.forgotPassword")}
      message={t("account.recoveryMessage")}
      submitLabel={t("account.resetPassword")}
    >
      <FormField {...form.getFieldProps("recoveryKey")} {...CODE_PROPS} label={t("account.recoveryKey")} />
      <FormField {...form.getFieldProps("username")} {...getUsernameProps()} />
      <FormField {...form.getFieldProps("password")} {...getNewPasswordProps()} label={t("account.newPassword")} />
    </FormLayout>
  );
}
