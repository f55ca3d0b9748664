import { descriptionSchema, MAX_DESCRIPTION_LENGTH } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";

import { ButtonPair } from "@/components/ui/button-pair";
import { FormField } from "@/components/ui/text-field";
import { createFormResolver } from "@/hooks/ui/form-resolver";
import type { InputController } from "@/services/editor/InputController";

type DescriptionFormProps = { input: InputController; initialValue: string; onCancel: () => void };

/** Every keystroke goes into the draft, so that it outlives the screen. */
export function DescriptionForm({ input, initialValue, onCancel }: DescriptionFormProps): ReactNode {
  const { control, handleSubmit, subscribe } = useForm({
    resolver: createFormResolver(z.object({ value: descriptionSchema })),
    defaultValues: { value: initialValue },
    mode: "onChange",
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => input.updateInput(values) }),
    [input, subscribe],
  );
  return (
    <>
      <FormField
        control={control}
        name="value"
        label={t("editor.description")}
        hint={t("editor.descriptionHint")}
        lengthLimit={MAX_DESCRIPTION_LENGTH}
        autoFocus
        multiline
      />
      <ButtonPair
        cancel={{ label: t("common.cancel"), onPress: onCancel }}
        confirm={{ label: t("common.done"), onPress: handleSubmit(() => input.submitInput()) }}
      />
    </>
  );
}
