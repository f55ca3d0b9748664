import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { IconButton } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/dialog";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/use-couple";
import { useInstantDelivery } from "@/hooks/use-instant-delivery";
import { useIsScreenActive } from "@/hooks/use-is-screen-visible";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";
import { createStylesHook } from "@/hooks/use-theme";
import { reportUnexpectedError } from "@/services/api/errors";

type HomePromptsProps = { style?: StyleProp<ViewStyle> };

function WidgetOffer({ style }: HomePromptsProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { preferences } = useServices();
  if (useStore(preferences).hasSeenWidgetOffer) return null;
  return (
    <View style={[styles.offer, style]}>
      <Touchable onPress={() => navigation.navigate("WidgetGuide")} style={styles.link}>
        <Icon name="grid" size={16} />
        <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.label}>
          Put notes on your home screen
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss widget tip"
        color="textMuted"
        onPress={() => preferences.updateFields({ hasSeenWidgetOffer: true }).catch(reportUnexpectedError)}
      />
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
      title="Instant delivery"
      message={`Get notes from ${partner.displayName} right away, even when Lovesprig is closed. It uses more battery and keeps a quiet notification on. Without it, notes can take half an hour or longer.`}
      confirmLabel="Turn on"
      cancelLabel="No thanks"
      onConfirm={() => setEnabled(true)}
      onClose={() => setEnabled(false)}
    >
      <Text variant="caption" color="textMuted" align="center">
        You can change this in Settings.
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
