import { replaceRecoveryKeySchema } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useEffect, type ReactNode } from "react";

import { CURRENT_PASSWORD_PROPS } from "@/components/forms/field-props";
import { FormLayout } from "@/components/forms/form-layout";
import { FormField } from "@/components/ui/text-field";
import { useAccountCommands } from "@/hooks/account/use-account";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useRequestForm } from "@/hooks/ui/use-request-form";
import { hasErrorCode, NetworkError } from "@/services/errors/errors";

export function ReplaceRecoveryKeyScreen({ navigation }: StackScreenProps<"ReplaceRecoveryKey">): ReactNode {
  const account = useAccountCommands();
  const form = useRequestForm({
    schema: replaceRecoveryKeySchema,
    defaultValues: { password: "" },
    sendRequest: ({ password }) => account.replaceRecoveryKey(password),
    // The server may have replaced the key although its response was lost.
    describeFailure: (error) =>
      error instanceof NetworkError
        ? { message: t("account.keyReplacementUnconfirmed") }
        : hasErrorCode(error, "WRONG_PASSWORD") && { fieldName: "password" },
  });
  useEffect(() => void (form.isSuccess && navigation.replace("RecoveryKey")), [form.isSuccess, navigation]);
  return (
    <FormLayout
      form={form}
      icon="key"
      title={t("account.newRecoveryKey")}
      message={t("account.keyReplacementMessage")}
      submitLabel={t("account.makeANewKey")}
    >
      <FormField {...form.getFieldProps("password")} {...CURRENT_PASSWORD_PROPS} label={t("account.password")} />
    </FormLayout>
  );
}
