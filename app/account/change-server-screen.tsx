import { t } from "@lovesprig/locales";
import { useEffect, type ReactNode } from "react";

import { getServerAddressProps } from "@/components/forms/field-props";
import { FormLayout } from "@/components/forms/form-layout";
import { FormField } from "@/components/ui/text-field";
import { useServerForm } from "@/hooks/account/use-server-form";
import type { StackScreenProps } from "@/hooks/navigation/routes";

/** In a build without a default server, it also precedes the form that `nextRouteName` names. */
export function ChangeServerScreen({ navigation, route }: StackScreenProps<"ChangeServer">): ReactNode {
  const form = useServerForm();
  const nextRouteName = route.params?.nextRouteName;
  useEffect(() => {
    if (form.isSuccess && nextRouteName) navigation.replace(nextRouteName);
  }, [form.isSuccess, nextRouteName, navigation]);
  return (
    <FormLayout
      form={form}
      icon="server"
      title={t("account.yourServer")}
      message={t("account.serverExplanation")}
      submitLabel={t("account.connect")}
      successMessage={nextRouteName ? undefined : t("account.connected")}
    >
      <FormField {...form.getFieldProps("address")} {...getServerAddressProps()} />
    </FormLayout>
  );
}
