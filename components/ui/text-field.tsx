import { countGraphemes } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { Platform, TextInput, View, type TextInputProps } from "react-native";

import { FONTS, MAX_FONT_SCALE, RADII, SIZES, SPACING, TEXT_VARIANTS } from "@/constants/theme";
import { createStylesHook, useColors } from "@/hooks/ui/use-theme";
import { useTimeout } from "@/hooks/ui/use-timeout";

import { IconButton } from "./button";
import { ErrorMessage } from "./error-message";
import { Text } from "./text";

/** Android ignores a keyboard request until a new dialog's window has focus, and no event reports that. */
const ANDROID_FOCUS_DELAY_MS = 250;

type TextFieldProps = Omit<TextInputProps, "value" | "maxLength"> & {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a grapheme counter. Input is never truncated: that could split an emoji or lose pasted text. */
  lengthLimit?: number;
  ref?: Ref<TextInput>;
};

function TextField({
  label,
  hint,
  error,
  lengthLimit,
  secureTextEntry,
  autoFocus,
  ref,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  const isFocusDelayed = autoFocus && Platform.OS === "android";
  useTimeout(() => inputRef.current?.focus(), isFocusDelayed ? ANDROID_FOCUS_DELAY_MS : null);
  const graphemeCount = lengthLimit === undefined ? 0 : countGraphemes(props.value);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" color="textMuted" style={styles.label} aria-hidden>
          {label}
        </Text>
        {lengthLimit !== undefined && (
          <Text
            variant="caption"
            color={graphemeCount > lengthLimit ? "danger" : "textMuted"}
          >{`${graphemeCount}/${lengthLimit}`}</Text>
        )}
      </View>
      <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        <TextInput
          ref={inputRef}
          autoFocus={autoFocus && !isFocusDelayed}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE.content}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && { autoCapitalize: "none", autoCorrect: false })}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? "eye-off" : "eye"}
            color="textMuted"
            label={isRevealed ? t("common.hideCharacters") : t("common.showCharacters")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? (
        <ErrorMessage message={error} />
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

type FormFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, "value" | "error" | "ref"> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A `TextField` bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  labelRow: { flexDirection: "row", gap: SPACING.sm },
  label: { flex: 1 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.surfaceTint}` },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button - 2,
    padding: SPACING.md,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 92, maxHeight: 160, textAlignVertical: "top" },
}));
