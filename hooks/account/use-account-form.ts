import { createAccountSchema } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useEffect, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import type * as z from "zod";

import { type RequestForm, useRequestForm } from "@/hooks/ui/use-request-form";
import { createUsernameSuffix, suggestUsername } from "@/services/account/username-suggestions";
import { hasErrorCode } from "@/services/errors/errors";

import { useAccountCommands } from "./use-account";

const formSchema = createAccountSchema.omit({ timeZone: true });

type AccountForm = RequestForm<z.infer<typeof formSchema>>;

/** The username follows the name until the user edits it. A suggestion that is taken is replaced with another. */
export function useAccountForm(): AccountForm {
  const account = useAccountCommands();
  const [suffix] = useState(createUsernameSuffix);
  const suggestionRef = useRef("");
  const form: AccountForm = useRequestForm({
    schema: formSchema,
    defaultValues: { displayName: "", username: "", password: "" },
    sendRequest: (fields) => account.createAccount(fields),
    describeFailure: (error) => {
      if (!hasErrorCode(error, "USERNAME_TAKEN")) return false;
      const { displayName, username } = form.getValues();
      if (username !== suggestionRef.current) return { fieldName: "username" };
      suggestionRef.current = suggestUsername(displayName, createUsernameSuffix(), true);
      form.setValue("username", suggestionRef.current);
      return { fieldName: "username", message: t("account.suggestionTaken", { username }) };
    },
  });
  const { getValues, setValue } = form;
  const typedName = useWatch({ control: form.getFieldProps("displayName").control, name: "displayName" });
  useEffect(() => {
    if (![suggestionRef.current, ""].includes(getValues().username)) return;
    suggestionRef.current = typedName.trim() && suggestUsername(typedName, suffix);
    setValue("username", suggestionRef.current, { shouldValidate: suggestionRef.current !== "" });
  }, [typedName, suffix, getValues, setValue]);
  return form;
}
