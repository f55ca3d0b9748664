import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { IconButton } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/dialog";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useIsScreenActive } from "@/hooks/device/use-is-screen-visible";
import { useInstantDelivery } from "@/hooks/notifications/use-instant-delivery";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { useWidgetOffer } from "@/hooks/widgets/use-widget-setup";

type HomePromptsProps = { style?: StyleProp<ViewStyle> };

function WidgetOffer({ style }: HomePromptsProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { hasSeenOffer, markOfferSeen } = useWidgetOffer();
  if (hasSeenOffer) return null;
  return (
    <View style={[styles.offer, style]}>
      <Touchable onPress={() => navigation.navigate("WidgetGuide")} style={styles.link}>
        <Icon name="grid" size={16} />
        <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.label}>
          {t("home.widgetOffer")}
        </Text>
      </Touchable>
      <IconButton icon="close" label={t("home.dismissWidgetTip")} color="textMuted" onPress={markOfferSeen} />
    </View>
  );
}

function InstantDeliveryQuestion(): ReactNode {
  const { shouldAsk, setEnabled } = useInstantDelivery();
  const { partner } = useCouple().couple;
  // Home stays mounted below other screens, where a dialog would interrupt a drawing.
  if (!useIsScreenActive() || !shouldAsk) return null;
  return (
    <ConfirmDialog
      icon="flash"
      title={t("common.instantDelivery")}
      message={t("home.instantDeliveryMessage", { partnerName: partner.displayName })}
      confirmLabel={t("home.turnOn")}
      cancelLabel={t("home.noThanks")}
      onConfirm={() => setEnabled(true)}
      onClose={() => setEnabled(false)}
    >
      <Text variant="caption" color="textMuted" align="center">
        {t("home.instantDeliveryCaption")}
      </Text>
    </ConfirmDialog>
  );
}

/** Home's one-time prompts. `style` applies to the offer of the widget guide, a row that is 44 high. */
export function HomePrompts({ style }: HomePromptsProps): ReactNode {
  return (
    <>
      <WidgetOffer style={style} />
      <InstantDeliveryQuestion />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  offer: { flexDirection: "row", borderRadius: RADII.control, backgroundColor: colors.surfaceTint },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingLeft: SPACING.lg },
  label: { flexShrink: 1 },
}));
