import { changePasswordSchema } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { CURRENT_PASSWORD_PROPS, getNewPasswordProps } from "@/components/forms/field-props";
import { FormLayout } from "@/components/forms/form-layout";
import { FormField } from "@/components/ui/text-field";
import { useAccountCommands } from "@/hooks/account/use-account";
import { useRequestForm } from "@/hooks/ui/use-request-form";
import { hasErrorCode } from "@/services/errors/errors";

export function ChangePasswordScreen(): ReactNode {
  const account = useAccountCommands();
  const form = useRequestForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: "", password: "" },
    sendRequest: (request) => account.changePassword(request),
    describeFailure: (error) => hasErrorCode(error, "WRONG_PASSWORD") && { fieldName: "currentPassword" },
  });
  return (
    <FormLayout
      form={form}
      icon="lock-closed"
      title={t("account.changePassword")}
      message={t("account.changePasswordMessage")}
      submitLabel={t("account.savePassword")}
      successMessage={t("account.passwordChanged")}
    >
      <FormField
        {...form.getFieldProps("currentPassword")}
        {...CURRENT_PASSWORD_PROPS}
        label={t("account.currentPassword")}
      />
      <FormField {...form.getFieldProps("password")} {...getNewPasswordProps()} label={t("account.newPassword")} />
    </FormLayout>
  );
}
