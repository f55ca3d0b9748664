import { isDeliveryDue, NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DelayReason } from "@/components/notes/delay-reason";
import { FailedNoteActions } from "@/components/notes/failed-note-actions";
import { NoteImage } from "@/components/notes/note-image";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import type { ClockReading } from "@/hooks/device/use-clock";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { formatNoteLabel } from "@/services/notes/note-labels";
import { formatDeliveryTime } from "@/services/schedule/delivery-times";
import { getWaitingStatus, type WaitingNote } from "@/services/schedule/waiting-notes";

import type { WaitingNoteAction } from "./waiting-note-dialogs";

const THUMBNAIL_WIDTH = 76;

const STATUS_APPEARANCES = {
  waiting: { icon: "checkmark-circle", color: "success" },
  queued: { icon: "cloud-offline", color: "warning" },
  uploading: { icon: "arrow-up-circle", color: "textMuted" },
  due: { icon: "paper-plane", color: "textMuted" },
} as const;

type WaitingNoteCardProps = { note: WaitingNote; clock: ClockReading; onAction: (action: WaitingNoteAction) => void };

export function WaitingNoteCard({ note, clock, onAction }: WaitingNoteCardProps): ReactNode {
  const styles = useStyles();
  const { partner } = useCouple().couple;
  const status = getWaitingStatus(note, clock.now);
  const [time, ownTime] = isDeliveryDue(note.deliverAt, clock.now)
    ? [t("schedule.asSoonAsPossible")]
    : formatDeliveryTime(note.deliverAt, partner, clock);
  return (
    <Card testID="waiting-note" style={styles.card}>
      <View style={styles.summary}>
        <Touchable
          aria-label={formatNoteLabel(note, null, time)}
          onPress={() => onAction("preview")}
          style={styles.thumbnail}
        >
          <NoteImage note={note} variant="thumbnail" />
        </Touchable>
        <View style={styles.labels}>
          <Text variant="bodyBold">{time}</Text>
          {ownTime !== undefined && (
            <Text variant="caption" color="textMuted">
              {ownTime}
            </Text>
          )}
          {status !== "failed" && (
            <View style={styles.status}>
              <Icon name={STATUS_APPEARANCES[status].icon} size={16} color={STATUS_APPEARANCES[status].color} />
              <Text variant="caption" color={STATUS_APPEARANCES[status].color} style={styles.labels}>
                {t(`schedule.status.${status}`)}
              </Text>
            </View>
          )}
        </View>
      </View>
      <DelayReason note={note} />
      {status === "failed" ? (
        <FailedNoteActions note={note} />
      ) : (
        <View style={styles.actions}>
          <View style={styles.buttons}>
            {(["reschedule", "sendNow"] as const).map((action) => (
              <Button
                key={action}
                isCompact
                variant="secondary"
                label={t(`schedule.${action}`)}
                onPress={() => onAction(action)}
                style={styles.action}
              />
            ))}
          </View>
          <IconButton icon="trash" color="danger" label={t("schedule.cancelNote")} onPress={() => onAction("cancel")} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.md },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: NOTE_ASPECT_RATIO,
    overflow: "hidden",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  labels: { flex: 1 },
  status: { flexDirection: "row", gap: SPACING.xs, marginTop: SPACING.sm },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  buttons: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
}));
