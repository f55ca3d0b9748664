import { MAX_SEARCH_TEXT_LENGTH } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useEffect, useState, type ReactNode } from "react";
import { TextInput, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { FONTS, MAX_FONT_SCALE, RADII, SIZES, SPACING, TEXT_VARIANTS } from "@/constants/theme";
import { useContentWidth } from "@/hooks/ui/use-content-width";
import { createStylesHook, useColors } from "@/hooks/ui/use-theme";

const DEBOUNCE_DELAY_MS = 250;

type SearchBarProps = { onSearch: (text: string) => void; onClose: () => void };

/** Replaces the header. It calls `onSearch` when the user pauses typing. */
export function SearchBar({ onSearch, onClose }: SearchBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const width = useContentWidth();
  const [text, setText] = useState("");
  useEffect(() => {
    // `maxLength` can split a surrogate pair, which no URL can encode.
    const timer = setTimeout(() => onSearch(text.replace(/\p{Surrogate}/gu, "").trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return (
    <View style={[styles.bar, { width }]}>
      <View style={styles.box}>
        <Icon name="search" size={18} color="textMuted" />
        <TextInput
          autoFocus
          aria-label={t("history.searchNotes")}
          placeholder={t("history.searchNotes")}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton icon="close" color="textMuted" label={t("history.closeSearch")} onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { minHeight: SIZES.header, alignSelf: "center", justifyContent: "center" },
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
