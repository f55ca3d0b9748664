import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CODE_PROPS } from "@/components/forms/field-props";
import { SubmitButton } from "@/components/forms/submit-button";
import { FormField } from "@/components/ui/text-field";
import { FONTS } from "@/constants/theme";
import { useCodeForm } from "@/hooks/invitations/use-code-form";
import { playHaptic } from "@/hooks/ui/haptics";

type PartnerCodeFieldProps = { form: ReturnType<typeof useCodeForm>; autoFocus?: boolean };

export function PartnerCodeField({ form, autoFocus }: PartnerCodeFieldProps): ReactNode {
  return (
    <FormField
      {...form.getFieldProps("code")}
      {...CODE_PROPS}
      label={t("couple.partnersCode")}
      autoFocus={autoFocus}
      style={styles.input}
    />
  );
}

export function JoinForm(): ReactNode {
  const form = useCodeForm(() => playHaptic("success"));
  return (
    <>
      <PartnerCodeField form={form} />
      <SubmitButton form={form} label={t("couple.join")} variant={form.isDirty ? "primary" : "secondary"} />
    </>
  );
}

const styles = StyleSheet.create({ input: { fontFamily: FONTS.bold, letterSpacing: 3 } });
