import { changePasswordSchema } from "@lovesprig/core";
import type { ReactNode } from "react";

import { CURRENT_PASSWORD_PROPS, NEW_PASSWORD_PROPS } from "@/components/account/field-props";
import { FormLayout } from "@/components/account/form-layout";
import { FormField } from "@/components/ui/text-field";
import { useRequestForm } from "@/hooks/use-request-form";
import { useServices } from "@/hooks/use-services";
import { hasErrorCode } from "@/services/api/errors";

export function ChangePasswordScreen(): ReactNode {
  const { api } = useServices();
  const form = useRequestForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: "", password: "" },
    sendRequest: (request) => api.changePassword(request),
    describeFailure: (error) => hasErrorCode(error, "WRONG_PASSWORD") && { fieldName: "currentPassword" },
  });
  return (
    <FormLayout
      form={form}
      icon="lock-closed"
      title="Change password"
      message="You stay signed in here. Your other phones will be signed out."
      submitLabel="Save password"
      successMessage="Password changed"
    >
      <FormField {...form.getFieldProps("currentPassword")} {...CURRENT_PASSWORD_PROPS} label="Current password" />
      <FormField {...form.getFieldProps("password")} {...NEW_PASSWORD_PROPS} label="New password" />
    </FormLayout>
  );
}
