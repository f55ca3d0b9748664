import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { playHaptic } from "@/components/ui/haptics";
import { FormField } from "@/components/ui/text-field";
import { FONTS } from "@/constants/theme";
import { useRequestForm } from "@/hooks/use-request-form";
import { useServices } from "@/hooks/use-services";
import { joinFormSchema } from "@/services/account/shared-messages";
import { hasErrorCode } from "@/services/api/errors";

import { CODE_PROPS } from "./field-props";
import { SubmitButton } from "./submit-button";

export function JoinForm(): ReactNode {
  const { couple } = useServices();
  const form = useRequestForm({
    schema: joinFormSchema,
    defaultValues: { code: "" },
    sendRequest: ({ code }) => couple.joinCouple(code).then(() => playHaptic("success")),
    describeFailure: (error) =>
      hasErrorCode(error, "CODE_EXPIRED", "CODE_NOT_FOUND", "SELF_PAIRING") && { fieldName: "code" },
  });
  return (
    <>
      <FormField {...form.getFieldProps("code")} {...CODE_PROPS} label="Partner’s code" style={styles.input} />
      <SubmitButton form={form} label="Join" />
    </>
  );
}

const styles = StyleSheet.create({ input: { fontFamily: FONTS.bold, letterSpacing: 3 } });
