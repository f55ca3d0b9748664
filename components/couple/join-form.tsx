import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CODE_PROPS } from "@/components/forms/field-props";
import { SubmitButton } from "@/components/forms/submit-button";
import { FormField } from "@/components/ui/text-field";
import { FONTS } from "@/constants/theme";
import { useCoupleCommands } from "@/hooks/couple/use-couple";
import { playHaptic } from "@/hooks/ui/haptics";
import { useRequestForm } from "@/hooks/ui/use-request-form";
import { joinFormSchema } from "@/services/account/shared-messages";
import { hasErrorCode } from "@/services/errors/errors";

export function JoinForm(): ReactNode {
  const couple = useCoupleCommands();
  const form = useRequestForm({
    schema: joinFormSchema,
    defaultValues: { code: "" },
    sendRequest: ({ code }) => couple.joinCouple(code).then(() => playHaptic("success")),
    describeFailure: (error) =>
      hasErrorCode(error, "CODE_EXPIRED", "CODE_NOT_FOUND", "SELF_PAIRING") && { fieldName: "code" },
  });
  return (
    <>
      <FormField
        {...form.getFieldProps("code")}
        {...CODE_PROPS}
        label={t("couple.partnersCode")}
        style={styles.input}
      />
      <SubmitButton form={form} label={t("couple.join")} />
    </>
  );
}

const styles = StyleSheet.create({ input: { fontFamily: FONTS.bold, letterSpacing: 3 } });
