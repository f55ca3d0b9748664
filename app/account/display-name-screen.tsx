import { createAccountSchema } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { getDisplayNameProps } from "@/components/forms/field-props";
import { FormLayout } from "@/components/forms/form-layout";
import { FormField } from "@/components/ui/text-field";
import { useAccountCommands } from "@/hooks/account/use-account";
import { useCouple } from "@/hooks/couple/use-couple";
import { useRequestForm } from "@/hooks/ui/use-request-form";

const formSchema = createAccountSchema.pick({ displayName: true });

export function DisplayNameScreen(): ReactNode {
  const account = useAccountCommands();
  const form = useRequestForm({
    schema: formSchema,
    defaultValues: { displayName: useCouple().user.displayName },
    sendRequest: (changes) => account.updateUser(changes),
  });
  return (
    <FormLayout
      form={form}
      icon="person"
      title={t("account.changeYourName")}
      message={t("account.changeNameMessage")}
      submitLabel={t("common.save")}
      successMessage={t("account.nameSaved")}
    >
      <FormField {...form.getFieldProps("displayName")} {...getDisplayNameProps()} />
    </FormLayout>
  );
}
