import type { CalendarDate } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { ErrorMessage } from "@/components/ui/error-message";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { FONTS, RADII, SIZES, SPACING } from "@/constants/theme";
import { useDevice } from "@/hooks/device/use-device";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { formatCalendarDate } from "@/services/formatting/format-time";

type DateFieldProps = {
  value: CalendarDate;
  error?: string;
  disabled: boolean;
  onChange: (value: CalendarDate) => void;
};

export function DateField({ value, error, disabled, onChange }: DateFieldProps): ReactNode {
  const styles = useStyles();
  const { DatePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formattedDate = formatCalendarDate(value, "long");
  return (
    <View style={styles.field}>
      <Text variant="label" color="textMuted" aria-hidden>
        {t("milestones.date")}
      </Text>
      <Touchable
        aria-label={t("milestones.dateFieldLabel", { formattedDate })}
        aria-expanded={isPickerOpen}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(!isPickerOpen);
        }}
        style={[styles.box, isPickerOpen && styles.openBox]}
      >
        <Text variant="heading" style={styles.value}>
          {formattedDate}
        </Text>
        <Icon name="calendar" />
      </Touchable>
      {error !== undefined && <ErrorMessage message={error} />}
      {isPickerOpen && !disabled && (
        <DatePicker value={value} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  openBox: { borderColor: colors.primary },
  value: { flex: 1, fontFamily: FONTS.regular },
}));
