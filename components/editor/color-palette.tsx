import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { INK_COLORS, type InkName } from "@/constants/brush";
import { getContrastRatio } from "@/constants/color-contrast";
import { INK_SHADES, type ShadeFamily } from "@/constants/ink-shades";
import { RADII } from "@/constants/theme";
import { createStylesHook, useColors } from "@/hooks/ui/use-theme";

import { RadioOption } from "./radio-option";

const INK_NAMES = Object.keys(INK_COLORS) as InkName[];
const INK_ROWS = [INK_NAMES.slice(0, INK_NAMES.length / 2), INK_NAMES.slice(INK_NAMES.length / 2)];
const SHADE_FAMILIES = Object.keys(INK_SHADES) as ShadeFamily[];
/** A swatch with less contrast on the card has an outline. */
const MIN_CONTRAST_RATIO = 1.25;
const OUTLINE_ALPHA_HEX = "99";

type PaletteProps = { value: string; onChange: (color: string) => void };

/** The 12 ink colours. */
export function InkPalette(props: PaletteProps): ReactNode {
  const rows = INK_ROWS.map((names) =>
    names.map((name) => ({ color: INK_COLORS[name], label: t(`editor.ink.${name}`) })),
  );
  return <SwatchGrid {...props} label={t("editor.colour")} rows={rows} />;
}

/** Every shade, with greys and skin tones, in one row per family. */
export function ShadePalette(props: PaletteProps & { label: string }): ReactNode {
  const rows = SHADE_FAMILIES.map((family) =>
    INK_SHADES[family].map((color, index, shades) => ({
      color,
      label: t("editor.shade", { family: t(`editor.ink.${family}`), position: index + 1, total: shades.length }),
    })),
  );
  return <SwatchGrid {...props} rows={rows} />;
}

type SwatchGridProps = PaletteProps & { label: string; rows: { color: string; label: string }[][] };

function SwatchGrid({ label, rows, value, onChange }: SwatchGridProps): ReactNode {
  const styles = useStyles();
  const { surface } = useColors();
  return (
    <View role="radiogroup" aria-label={label}>
      {rows.map((swatches, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {swatches.map(({ color, label }) => (
            <RadioOption key={color} label={label} isChecked={color === value} onSelect={() => onChange(color)}>
              <View style={[styles.ring, color === value && styles.checkedRing]}>
                <View
                  style={[
                    styles.swatch,
                    { backgroundColor: color },
                    getContrastRatio(color, surface) < MIN_CONTRAST_RATIO && styles.outlinedSwatch,
                  ]}
                />
              </View>
            </RadioOption>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row" },
  ring: { width: 40, height: 40, alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  checkedRing: { borderWidth: 2.5, borderColor: colors.text },
  swatch: { width: 30, height: 30, borderRadius: RADII.pill },
  outlinedSwatch: { borderWidth: 1, borderColor: colors.outline + OUTLINE_ALPHA_HEX },
}));
