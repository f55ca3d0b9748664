import { createAccountSchema } from "@lovesprig/core";
import type { ReactNode } from "react";

import { DISPLAY_NAME_PROPS, NEW_PASSWORD_PROPS, USERNAME_PROPS } from "@/components/account/field-props";
import { FormLayout } from "@/components/account/form-layout";
import { FormField } from "@/components/ui/text-field";
import { useRequestForm } from "@/hooks/use-request-form";
import { useServices } from "@/hooks/use-services";
import { hasErrorCode } from "@/services/api/errors";

import type { StackScreenProps } from "./navigation/routes";

const formSchema = createAccountSchema.omit({ timeZone: true });

export function CreateAccountScreen({ route }: StackScreenProps<"CreateAccount">): ReactNode {
  const { account } = useServices();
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
      title="Create an account"
      message="You and your partner each make one, then pair up. No email needed."
      submitLabel="Create account"
    >
      <FormField {...form.getFieldProps("displayName")} {...DISPLAY_NAME_PROPS} hint="What your partner calls you" />
      <FormField {...form.getFieldProps("username")} {...USERNAME_PROPS} hint="Letters and digits, no spaces" />
      <FormField {...form.getFieldProps("password")} {...NEW_PASSWORD_PROPS} label="Password" />
    </FormLayout>
  );
}
