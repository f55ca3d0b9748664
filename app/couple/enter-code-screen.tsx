import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { ServerCaption } from "@/components/account/server-caption";
import { PartnerCodeField } from "@/components/couple/join-form";
import { FormLayout } from "@/components/forms/form-layout";
import { useCodeForm } from "@/hooks/invitations/use-code-form";
import type { StackScreenProps } from "@/hooks/navigation/routes";

/** Takes the partner's code before there is an account. */
export function EnterCodeScreen({ navigation }: StackScreenProps<"EnterCode">): ReactNode {
  const form = useCodeForm(() => navigation.replace("CreateAccount"));
  return (
    <FormLayout
      form={form}
      icon="mail-open"
      title={t("onboarding.codeTitle")}
      message={t("onboarding.codeMessage")}
      submitLabel={t("onboarding.continue")}
      isGuarded={false}
      footer={<ServerCaption />}
    >
      <PartnerCodeField form={form} autoFocus />
    </FormLayout>
  );
}
