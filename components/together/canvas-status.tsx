import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { Text, type TextProps } from "@/components/ui/text";
import { getDefaultInkColor } from "@/constants/note-backgrounds";
import { FONTS, MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useIsOnline } from "@/hooks/device/use-device-state";
import { useCanvasStatus } from "@/hooks/together/use-shared-canvas";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useStore } from "@/hooks/ui/use-store";
import type { CanvasSession } from "@/services/together/CanvasSession";

const STATUS_APPEARANCES = {
  present: { icon: "people", color: "success" },
  away: { icon: "eye", color: "textMuted" },
  connecting: { icon: "sync", color: "textMuted" },
  offline: { icon: "cloud-offline", color: "warning" },
} as const;
/** In note widths. */
const TITLE_FONT_SIZE = 0.105;

type SessionProps = { session: CanvasSession };

/** Its height is fixed, so that a change never resizes the note under the finger. */
export function PresenceLine({ session }: SessionProps): ReactNode {
  const name = useCouple().couple.partner.displayName;
  const { isPartnerPresent } = useCanvasStatus();
  const [isOnline, isConnected] = [useIsOnline(), useStore(session.isConnected)];
  const connectedStatus = isPartnerPresent ? "present" : "away";
  const disconnectedStatus = isOnline ? "connecting" : "offline";
  const status = isConnected ? connectedStatus : disconnectedStatus;
  const { icon, color } = STATUS_APPEARANCES[status];
  const message = t(`together.status.${status}`, { name });
  useAnnouncement(status === "connecting" ? null : message);

  return (
    <View role="status" style={styles.presence}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} numberOfLines={2} maxFontSizeMultiplier={1} style={styles.presenceText}>
        {message}
      </Text>
    </View>
  );
}

export function CanvasProblemNotice({ session }: SessionProps): ReactNode {
  const problem = useStore(session.replica.problem);
  const message = problem && t(`together.notice.${problem}`);
  useAnnouncement(message);
  return message !== null && <Banner icon="warning" message={message} style={styles.notice} />;
}

/** Says who sees the canvas. It disappears at the first touch of either partner. */
export function SharedCanvasHint({ session, noteWidth }: SessionProps & { noteWidth: number }): ReactNode {
  const name = useCouple().couple.partner.displayName;
  const { isPartnerPresent } = useCanvasStatus();
  const { draft } = useStore(session.editor.document.state);
  const [isTouched, partnerLines] = [useStore(session.editor.touches.isActive), useStore(session.partnerInk.lines)];
  if (isTouched || partnerLines.length > 0) return null;

  const fontSize = TITLE_FONT_SIZE * noteWidth;
  const style = [styles.hintText, { color: getDefaultInkColor(draft) }];
  const textProps = { align: "center", maxFontSizeMultiplier: MAX_FONT_SCALE.compact, style } satisfies TextProps;
  return (
    <View style={styles.hint}>
      <View style={styles.hintBody}>
        <Text
          {...textProps}
          allowFontScaling={false}
          style={[style, { fontFamily: FONTS.handwriting, fontSize, lineHeight: 1.15 * fontSize }]}
        >
          {t("together.emptyTitle")}
        </Text>
        <Text {...textProps} numberOfLines={5}>
          {t("together.emptyMessage", { name })}
        </Text>
      </View>
      {isPartnerPresent && (
        <Text {...textProps} variant="caption">
          {t("together.heartTip")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  presence: {
    height: 36,
    marginBottom: -SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  presenceText: { flexShrink: 1 },
  notice: { position: "absolute", bottom: SPACING.sm, left: SPACING.sm, right: SPACING.sm, pointerEvents: "none" },
  hint: { position: "absolute", inset: 0, padding: SPACING.xl, pointerEvents: "none" },
  hintBody: { flex: 1, justifyContent: "center", gap: SPACING.sm },
  hintText: { userSelect: "none" },
});
