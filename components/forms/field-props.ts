import { MAX_DISPLAY_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { TextInputProps } from "react-native";

type FieldProps = TextInputProps & { hint?: string; lengthLimit?: number };
type LabelledFieldProps = FieldProps & { label: string };

const VERBATIM_PROPS = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

export function getDisplayNameProps(): LabelledFieldProps {
  return {
    label: t("forms.yourName"),
    lengthLimit: MAX_DISPLAY_NAME_LENGTH,
    autoCapitalize: "words",
    autoComplete: "given-name",
  };
}

export function getUsernameProps(): LabelledFieldProps {
  return { ...VERBATIM_PROPS, label: t("forms.username"), autoComplete: "username", importantForAutofill: "yes" };
}

export const CURRENT_PASSWORD_PROPS = {
  secureTextEntry: true,
  autoComplete: "current-password",
  importantForAutofill: "yes",
} as const;

export function getNewPasswordProps(): FieldProps {
  return {
    ...CURRENT_PASSWORD_PROPS,
    autoComplete: "new-password",
    passwordRules: `minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`,
    hint: t("forms.atLeastMinimumCharacters", { minimum: MIN_PASSWORD_LENGTH }),
  };
}

export const CODE_PROPS = { ...VERBATIM_PROPS, autoCapitalize: "characters", autoComplete: "off" } as const;

export function getServerAddressProps(): LabelledFieldProps {
  return {
    ...VERBATIM_PROPS,
    label: t("forms.serverAddress"),
    placeholder: t("forms.serverAddressExample"),
    inputMode: "url",
    textContentType: "URL",
  };
}
