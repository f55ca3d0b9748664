import type { ReactNode } from "react";

import { CODE_PROPS, NEW_PASSWORD_PROPS, USERNAME_PROPS } from "@/components/account/field-props";
import { FormLayout } from "@/components/account/form-layout";
import { FormField } from "@/components/ui/text-field";
import { useRequestForm } from "@/hooks/use-request-form";
import { useServices } from "@/hooks/use-services";
import { recoveryFormSchema } from "@/services/account/shared-messages";
import { hasErrorCode } from "@/services/api/errors";

import type { StackScreenProps } from "./navigation/routes";

export function RecoverAccountScreen({ route }: StackScreenProps<"RecoverAccount">): ReactNode {
  const { account } = useServices();
  const form = useRequestForm({
    schema: recoveryFormSchema,
    defaultValues: { recoveryKey: "", username: route.params.username, password: "" },
    sendRequest: (request) => account.recoverAccount(request),
    describeFailure: (error) =>
      hasErrorCode(error, "SIGN_IN_FAILED") && {
        fieldName: "recoveryKey",
        message: "That key and username don’t match",
      },
  });
  // Password managers take the field before the password as the username.
  return (
    <FormLayout
      form={form}
      icon="key"
      title="Forgot password"
      message="Use your recovery key to choose a new one. Your other phones will be signed out."
      submitLabel="Reset password"
    >
      <FormField {...form.getFieldProps("recoveryKey")} {...CODE_PROPS} label="Recovery key" />
      <FormField {...form.getFieldProps("username")} {...USERNAME_PROPS} />
      <FormField {...form.getFieldProps("password")} {...NEW_PASSWORD_PROPS} label="New password" />
    </FormLayout>
  );
}
