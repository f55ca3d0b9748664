import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, IconCircle } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useStore } from "@/hooks/ui/use-store";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { LocalNotification } from "@/services/platform";

import type { SimulatedPhone } from "../SimulatedPhone";

const ICON_BY_CHANNEL = { notes: "heart", dates: "calendar", plant: "leaf" } as const;

type NotificationBannersProps = {
  phone: SimulatedPhone;
  /** Floats above the open app, and omits notifications that arrived while the app was closed. */
  isOverlay?: boolean;
};

export function NotificationBanners({ phone, isOverlay = false }: NotificationBannersProps): ReactNode {
  const styles = useStyles();
  const { presented } = useStore(phone.notifications.state);
  const notifications = presented.filter(({ arrivedInForeground }) => arrivedInForeground || !isOverlay);

  function dismissNotification({ identifier }: LocalNotification): void {
    void phone.notifications.dismissNotification(identifier);
  }

  function openNotification(notification: LocalNotification): void {
    dismissNotification(notification);
    phone.openApp(notification.url);
  }

  if (notifications.length === 0) return null;
  return (
    <View role="list" aria-label="Notification banners" style={[styles.list, isOverlay && styles.overlay]}>
      {notifications.map((notification) => (
        <View key={notification.identifier} role="listitem" style={styles.banner}>
          <Touchable style={styles.content} onPress={() => openNotification(notification)}>
            <IconCircle name={ICON_BY_CHANNEL[notification.channel]} size={38} />
            <View style={styles.texts}>
              <Text variant="bodyBold">{notification.title}</Text>
              <Text variant="caption" color="textMuted">
                {notification.body}
              </Text>
            </View>
          </Touchable>
          <Touchable
            aria-label="Dismiss notification"
            style={styles.dismissButton}
            onPress={() => dismissNotification(notification)}
          >
            <Icon name="close" size={18} color="textMuted" />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { alignSelf: "stretch", gap: SPACING.sm },
  overlay: { position: "absolute", top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
  banner: {
    flexDirection: "row",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px -8px ${colors.scrim}`,
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
  dismissButton: { width: SIZES.touchTarget, alignItems: "center", justifyContent: "center" },
}));
