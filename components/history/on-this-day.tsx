import { addCalendarDays, NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { NoteImage } from "@/components/notes/note-image";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useHistoryRange } from "@/hooks/history/use-history-range";
import { useFilteredNotes } from "@/hooks/notes/use-filtered-notes";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { getDayStart, listMemoryPeriods, MONTHS_PER_YEAR, type MemoryPeriod } from "@/services/history/history-periods";

const THUMBNAIL_WIDTH = 48;
const NARROW_THUMBNAIL_WIDTH = 36;
/** At a font scale of 1. */
const MIN_CARD_WIDTH = 140;
/** From this window width per unit of font scale, two cards of full size fit a row. */
const MIN_WIDE_SCALED_WIDTH = 375;

type MemoryCardProps = MemoryPeriod & { timeZone: string };

/** Opens the period's notes in the viewer. Renders nothing for a period without notes. */
function MemoryCard({ monthCount, firstDate, lastDate, timeZone }: MemoryCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDE_SCALED_WIDTH;
  const thumbnailStyle = [styles.thumbnail, { width: isNarrow ? NARROW_THUMBNAIL_WIDTH : THUMBNAIL_WIDTH }];
  const filter = useMemo(
    () => ({
      createdFrom: getDayStart(firstDate, timeZone),
      createdBefore: getDayStart(addCalendarDays(lastDate, 1), timeZone),
    }),
    [firstDate, lastDate, timeZone],
  );
  const [note, nextNote] = useFilteredNotes(filter).notes;
  if (!note) return null;
  const age = monthCount === 1 ? t("history.monthAgo") : t("history.yearsAgo", { count: monthCount / MONTHS_PER_YEAR });
  return (
    <Card
      aria-label={`${t("history.onThisDay")}, ${age}`}
      onPress={() => navigation.navigate("NoteViewer", { noteId: note.id, filter })}
      style={[
        styles.card,
        isNarrow && styles.narrowCard,
        { flexBasis: MIN_CARD_WIDTH * Math.min(fontScale, MAX_FONT_SCALE.compact) },
      ]}
    >
      <View>
        {nextNote && (
          <View key={nextNote.id} style={[thumbnailStyle, styles.backThumbnail]}>
            <NoteImage note={nextNote} variant="thumbnail" />
          </View>
        )}
        <View key={note.id} style={thumbnailStyle}>
          <NoteImage note={note} variant="thumbnail" />
        </View>
      </View>
      <View style={styles.labels}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {t("history.onThisDay")}
        </Text>
        <Text variant={isNarrow ? "label" : "bodyBold"} color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {age}
        </Text>
      </View>
    </Card>
  );
}

export function OnThisDay(): ReactNode {
  const styles = useStyles();
  const clock = useClock();
  const { firstReadableDate } = useHistoryRange(clock);
  return (
    <View style={styles.cards}>
      {listMemoryPeriods(clock.today, firstReadableDate).map((period) => (
        <MemoryCard key={period.monthCount} {...period} timeZone={clock.timeZone} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cards: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginTop: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceTint,
  },
  narrowCard: { gap: SPACING.sm, paddingLeft: SPACING.sm },
  thumbnail: {
    aspectRatio: NOTE_ASPECT_RATIO,
    overflow: "hidden",
    borderRadius: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    transform: [{ rotate: "-4deg" }],
  },
  backThumbnail: { position: "absolute", left: SPACING.xs, transform: [{ rotate: "7deg" }] },
  labels: { flex: 1 },
}));
