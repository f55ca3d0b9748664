import { createAccountSchema } from "@lovesprig/core";
import type { ReactNode } from "react";

import { DISPLAY_NAME_PROPS } from "@/components/account/field-props";
import { FormLayout } from "@/components/account/form-layout";
import { FormField } from "@/components/ui/text-field";
import { useCouple } from "@/hooks/use-couple";
import { useRequestForm } from "@/hooks/use-request-form";
import { useServices } from "@/hooks/use-services";

const formSchema = createAccountSchema.pick({ displayName: true });

export function DisplayNameScreen(): ReactNode {
  const { account } = useServices();
  const form = useRequestForm({
    schema: formSchema,
    defaultValues: { displayName: useCouple().user.displayName },
    sendRequest: (changes) => account.updateUser(changes),
  });
  return (
    <FormLayout
      form={form}
      icon="person"
      title="Change your name"
      message="Your partner sees this name with every note you send, and on their widget."
      submitLabel="Save"
      successMessage="Name saved"
    >
      <FormField {...form.getFieldProps("displayName")} {...DISPLAY_NAME_PROPS} />
    </FormLayout>
  );
}
