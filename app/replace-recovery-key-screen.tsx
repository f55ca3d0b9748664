import { replaceRecoveryKeySchema } from "@lovesprig/core";
import { type ReactNode, useEffect } from "react";

import { CURRENT_PASSWORD_PROPS } from "@/components/account/field-props";
import { FormLayout } from "@/components/account/form-layout";
import { FormField } from "@/components/ui/text-field";
import { useRequestForm } from "@/hooks/use-request-form";
import { useServices } from "@/hooks/use-services";
import { hasErrorCode, NetworkError } from "@/services/api/errors";

import type { StackScreenProps } from "./navigation/routes";

/** The server may have replaced the key although its response was lost. */
const UNKNOWN_OUTCOME_MESSAGE = "Can’t reach Lovesprig. Your old key may no longer work, so please try again.";

export function ReplaceRecoveryKeyScreen({ navigation }: StackScreenProps<"ReplaceRecoveryKey">): ReactNode {
  const { account } = useServices();
  const form = useRequestForm({
    schema: replaceRecoveryKeySchema,
    defaultValues: { password: "" },
    sendRequest: ({ password }) => account.replaceRecoveryKey(password),
    describeFailure: (error) =>
      error instanceof NetworkError
        ? { message: UNKNOWN_OUTCOME_MESSAGE }
        : hasErrorCode(error, "WRONG_PASSWORD") && { fieldName: "password" },
  });
  useEffect(() => void (form.isSuccess && navigation.replace("RecoveryKey")), [form.isSuccess, navigation]);
  return (
    <FormLayout
      form={form}
      icon="key"
      title="New recovery key"
      message="Your old key stops working as soon as you make a new one."
      submitLabel="Make a new key"
    >
      <FormField {...form.getFieldProps("password")} {...CURRENT_PASSWORD_PROPS} label="Password" />
    </FormLayout>
  );
}
