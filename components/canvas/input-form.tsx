import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_DESCRIPTION_LENGTH, MAX_NOTE_TEXT_LENGTH } from "@lovesprig/core";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { ButtonPair } from "@/components/ui/button-pair";
import { FormField } from "@/components/ui/text-field";
import { FONTS } from "@/constants/theme";
import type { PendingInput } from "@/services/couple/DraftStore";
import { getInputSchema } from "@/services/editor/input-schemas";
import type { NoteEditor } from "@/services/editor/NoteEditor";

type InputFormProps = { editor: NoteEditor; input: PendingInput; onCancel: () => void };

/** Edits a text or the description. Every keystroke goes into the draft, so that it outlives the screen. */
export function InputForm({ editor, input: { target, value }, onCancel }: InputFormProps): ReactNode {
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(z.object({ value: getInputSchema(target) })),
    defaultValues: { value },
    mode: "onChange",
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => editor.updateInput(values.value) }),
    [editor, subscribe],
  );
  const fieldProps =
    target === "description"
      ? { label: "Description", lengthLimit: MAX_DESCRIPTION_LENGTH, hint: "Optional. Screen readers read it aloud." }
      : { label: "Your words", lengthLimit: MAX_NOTE_TEXT_LENGTH, style: styles.handwriting };
  return (
    <>
      <FormField {...fieldProps} control={control} name="value" autoFocus multiline />
      <ButtonPair
        cancel={{ label: "Cancel", onPress: onCancel }}
        confirm={{ label: "Done", onPress: handleSubmit(() => editor.submitInput()) }}
      />
    </>
  );
}

const styles = StyleSheet.create({ handwriting: { fontFamily: FONTS.handwriting, fontSize: 26 } });
