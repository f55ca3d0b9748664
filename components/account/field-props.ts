import { MAX_DISPLAY_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@lovesprig/core";

const VERBATIM_PROPS = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

export const DISPLAY_NAME_PROPS = {
  label: "Your name",
  lengthLimit: MAX_DISPLAY_NAME_LENGTH,
  autoCapitalize: "words",
  autoComplete: "given-name",
} as const;

export const USERNAME_PROPS = { ...VERBATIM_PROPS, label: "Username", autoComplete: "username" } as const;

export const CURRENT_PASSWORD_PROPS = { secureTextEntry: true, autoComplete: "current-password" } as const;

export const NEW_PASSWORD_PROPS = {
  secureTextEntry: true,
  autoComplete: "new-password",
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`,
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
} as const;

export const CODE_PROPS = { ...VERBATIM_PROPS, autoCapitalize: "characters", autoComplete: "off" } as const;

export const SERVER_ADDRESS_PROPS = {
  ...VERBATIM_PROPS,
  label: "Server address",
  placeholder: "lovesprig.example.com",
  inputMode: "url",
  textContentType: "URL",
} as const;
