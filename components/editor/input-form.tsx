import { MAX_DESCRIPTION_LENGTH, MAX_NOTE_TEXT_LENGTH } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useEffect, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { ButtonPair } from "@/components/ui/button-pair";
import { FormField } from "@/components/ui/text-field";
import { FONTS } from "@/constants/theme";
import { createFormResolver } from "@/hooks/ui/form-resolver";
import type { PendingInput } from "@/services/drafts/DraftStore";
import { getInputSchema } from "@/services/editor/input-schemas";
import type { NoteEditor } from "@/services/editor/NoteEditor";

type InputFormProps = { editor: NoteEditor; input: PendingInput; onCancel: () => void };

/** Edits a text or the description. Every keystroke goes into the draft, so that it outlives the screen. */
export function InputForm({ editor, input: { target, value }, onCancel }: InputFormProps): ReactNode {
  const { control, handleSubmit, subscribe } = useForm({
    resolver: createFormResolver(z.object({ value: getInputSchema(target) })),
    defaultValues: { value },
    mode: "onChange",
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => editor.updateInput(values.value) }),
    [editor, subscribe],
  );
  const fieldProps =
    target === "description"
      ? { label: t("editor.description"), lengthLimit: MAX_DESCRIPTION_LENGTH, hint: t("editor.descriptionHint") }
      : { label: t("editor.yourWords"), lengthLimit: MAX_NOTE_TEXT_LENGTH, style: styles.handwriting };
  return (
    <>
      <FormField {...fieldProps} control={control} name="value" autoFocus multiline />
      <ButtonPair
        cancel={{ label: t("common.cancel"), onPress: onCancel }}
        confirm={{ label: t("common.done"), onPress: handleSubmit(() => editor.submitInput()) }}
      />
    </>
  );
}

const styles = StyleSheet.create({ handwriting: { fontFamily: FONTS.handwriting, fontSize: 26 } });
