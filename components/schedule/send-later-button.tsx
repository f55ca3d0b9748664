import { MAX_SCHEDULED_NOTE_COUNT, type Instant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/theme";
import { useCanSchedule, usePartnerTime, useWaitingNotes } from "@/hooks/schedule/use-schedule";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { Draft } from "@/services/drafts/DraftStore";
import { isVisuallyBlank } from "@/services/editor/note-visibility";
import { isNight } from "@/services/schedule/delivery-times";

import { DeliveryTimeSheet } from "./delivery-time-sheet";

type SendLaterSheetProps = { isBlank: boolean; onSelect: (deliverAt: Instant) => void; onClose: () => void };

function SendLaterSheet({ isBlank, ...handlers }: SendLaterSheetProps): ReactNode {
  const title = t("schedule.sendLater");
  if (useWaitingNotes().length >= MAX_SCHEDULED_NOTE_COUNT)
    return (
      <Sheet title={title} onClose={handlers.onClose}>
        <Text color="textMuted">{t("schedule.limitReached", { limit: MAX_SCHEDULED_NOTE_COUNT })}</Text>
      </Sheet>
    );
  const notice = isBlank && <Banner icon="eye-off" message={t("editor.blankNoteMessage")} />;
  return <DeliveryTimeSheet title={title} notice={notice} {...handlers} />;
}

type SendLaterButtonProps = { draft: Draft; disabled: boolean; onSelect: (deliverAt: Instant) => unknown };

/** A clock, or a moon during the partner's night. */
export function SendLaterButton({ draft, disabled, onSelect }: SendLaterButtonProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const icon = isNight(usePartnerTime()) ? "moon" : "time";
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!useCanSchedule()) return null;
  return (
    <>
      <IconButton
        icon={icon}
        color="primary"
        label={t("schedule.sendLater")}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && isFocused && (
        <SendLaterSheet
          isBlank={isVisuallyBlank(draft)}
          onSelect={(deliverAt) => {
            setIsSheetOpen(false);
            onSelect(deliverAt);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { marginRight: SPACING.xs, borderRadius: RADII.control, backgroundColor: colors.surfaceTint },
}));
