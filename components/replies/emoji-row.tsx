import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SIZES } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { findQuickEmoji, QUICK_EMOJI_BY_NAME, type QuickEmojiName } from "@/services/replies/comments";

type EmojiRowProps = { comment: string | null; onSelect: (emoji: string) => void };

/** The six one-tap answers. The one that ends `comment` is outlined. */
export function EmojiRow({ comment, onSelect }: EmojiRowProps): ReactNode {
  const styles = useStyles();
  const selectedEmoji = findQuickEmoji(comment);
  return (
    <View role="radiogroup" aria-label={t("replies.answerWithEmoji")} style={styles.row}>
      {Object.entries(QUICK_EMOJI_BY_NAME).map(([name, emoji]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`replies.emoji.${name as QuickEmojiName}`)}
          aria-checked={emoji === selectedEmoji}
          onPress={() => onSelect(emoji)}
          style={[styles.option, emoji === selectedEmoji && styles.selectedOption]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { width: "100%", maxWidth: 330, alignSelf: "center", flexDirection: "row", justifyContent: "space-between" },
  option: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  selectedOption: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surfaceTint },
  emoji: { fontSize: 24, lineHeight: 32 },
}));
