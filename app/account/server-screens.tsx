import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { AccountCard } from "@/components/forms/account-card";
import { getServerAddressProps } from "@/components/forms/field-props";
import { FormLayout } from "@/components/forms/form-layout";
import { SubmitButton } from "@/components/forms/submit-button";
import { WelcomeLayout } from "@/components/forms/welcome-layout";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import { useServerForm } from "@/hooks/account/use-server-form";

/** The first screen of a build that has no default server. */
export function ServerSetupScreen(): ReactNode {
  const form = useServerForm();
  return (
    <WelcomeLayout>
      <AccountCard>
        <Text>{t("account.serverExplanation")}</Text>
        <FormField {...form.getFieldProps("address")} {...getServerAddressProps()} />
        <SubmitButton form={form} label={t("account.connect")} />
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
      title={t("account.changeServer")}
      message={t("account.serverExplanation")}
      submitLabel={t("account.connect")}
      successMessage={t("account.connected")}
    >
      <FormField {...form.getFieldProps("address")} {...getServerAddressProps()} />
    </FormLayout>
  );
}
