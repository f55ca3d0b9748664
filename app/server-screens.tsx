import type { ReactNode } from "react";

import { AccountCard } from "@/components/account/account-card";
import { SERVER_ADDRESS_PROPS } from "@/components/account/field-props";
import { FormLayout } from "@/components/account/form-layout";
import { SubmitButton } from "@/components/account/submit-button";
import { WelcomeLayout } from "@/components/account/welcome-layout";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import { useServerForm } from "@/hooks/use-server-form";

const EXPLANATION = "Your notes are kept on a Lovesprig server. You and your partner need to use the same one.";

/** The first screen of a build that has no default server. */
export function ServerSetupScreen(): ReactNode {
  const form = useServerForm();
  return (
    <WelcomeLayout>
      <AccountCard>
        <Text>{EXPLANATION}</Text>
        <FormField {...form.getFieldProps("address")} {...SERVER_ADDRESS_PROPS} />
        <SubmitButton form={form} label="Connect" />
      </AccountCard>
    </WelcomeLayout>
  );
}

export function ChangeServerScreen(): ReactNode {
  const form = useServerForm();
  return (
    <FormLayout
      form={form}
      icon="server"
      title="Change server"
      message={EXPLANATION}
      submitLabel="Connect"
      successMessage="Connected"
    >
      <FormField {...form.getFieldProps("address")} {...SERVER_ADDRESS_PROPS} />
    </FormLayout>
  );
}
