import type { NoteFilter } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { playHaptic } from "@/hooks/ui/haptics";
import { useContentWidth } from "@/hooks/ui/use-content-width";
import { createStylesHook } from "@/hooks/ui/use-theme";

const PARTNER_CHIP_MIN_WIDTH = 72;

type ChipProps = { label: string; icon?: IconName; isChecked: boolean; isFlexible?: boolean; onPress: () => void };

function Chip({ label, icon, isChecked, isFlexible, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const color = isChecked ? "surface" : "text";
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      style={[styles.target, isFlexible && styles.flexibleTarget]}
    >
      <View style={[styles.chip, isChecked && styles.checkedChip]}>
        {icon && width / fontScale >= SIZES.narrowWindowWidth && (
          <Icon name={icon} size={14} color={isChecked ? color : "primary"} />
        )}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

type FilterChipsProps = { value: NoteFilter; onChange: (filter: NoteFilter) => void };

export function FilterChips({ value, onChange }: FilterChipsProps): ReactNode {
  const styles = useStyles();
  const {
    user,
    couple: { partner },
  } = useCouple();
  const width = useContentWidth();

  function getToggleProps<Name extends keyof NoteFilter>(
    name: Name,
    option: NoteFilter[Name],
  ): Pick<ChipProps, "isChecked" | "onPress"> {
    const isChecked = value[name] === option;
    return { isChecked, onPress: () => onChange({ ...value, [name]: isChecked ? undefined : option }) };
  }

  return (
    <View style={[styles.row, { width }]}>
      <Chip label={t("history.filter.hearted")} icon="heart" {...getToggleProps("liked", true)} />
      <Chip
        label={t("history.filter.partner", { partnerName: partner.displayName })}
        isFlexible
        {...getToggleProps("senderId", partner.id)}
      />
      <Chip label={t("history.filter.mine")} {...getToggleProps("senderId", user.id)} />
      <Chip label={t("history.filter.photos")} icon="camera" {...getToggleProps("kind", "photo")} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignSelf: "center", columnGap: SPACING.xs },
  target: { flexGrow: 1, minHeight: SIZES.touchTarget, justifyContent: "center" },
  flexibleTarget: { flexGrow: 3, flexBasis: PARTNER_CHIP_MIN_WIDTH },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
