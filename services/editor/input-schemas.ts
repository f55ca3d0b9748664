import { createRuleCheck, descriptionSchema, noteTextValueSchema } from "@lovesprig/core";
import * as z from "zod";

import type { PendingInput } from "@/services/drafts/DraftStore";

import { MAX_TEXT_LINE_COUNT } from "./element-placement";

const textInputSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/\r\n?|[\u2028\u2029]/g, "\n"))
  .check(
    createRuleCheck("maxLineCount", (text) => text.split("\n").length <= MAX_TEXT_LINE_COUNT, {
      maximum: MAX_TEXT_LINE_COUNT,
    }),
  )
  .pipe(noteTextValueSchema);

export function getInputSchema(target: PendingInput["target"]): z.ZodType<string, string> {
  return target === "description" ? descriptionSchema : textInputSchema;
}
