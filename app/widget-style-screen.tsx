import { FREE_WIDGET_STYLE, WIDGET_STYLES, type WidgetStyle } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { BackButton, Header } from "@/components/ui/header";
import { RowGroup } from "@/components/ui/list-row";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useShowToast } from "@/components/ui/toast";
import { WidgetShowcase } from "@/components/widgets/widget-showcase";
import { WidgetStyleOption } from "@/components/widgets/widget-style-option";
import { SPACING } from "@/constants/theme";
import { WIDGET_STYLE_LABELS } from "@/constants/widget-styles";
import { useCouple } from "@/hooks/use-couple";
import { useServices } from "@/hooks/use-services";
import { useWidgetProps } from "@/hooks/use-widget-props";
import { getErrorMessage } from "@/services/api/error-messages";

import type { StackScreenProps } from "./navigation/routes";

/** Selecting a style only previews it, so that a free couple can see all of them; the button applies it. */
export function WidgetStyleScreen({ navigation }: StackScreenProps<"WidgetStyle">): ReactNode {
  const { couple, hasPremium } = useCouple();
  const showToast = useShowToast();
  const [previewedStyle, setPreviewedStyle] = useState<WidgetStyle | null>(null);
  const selectedStyle = previewedStyle ?? couple.widgetStyle;
  const widgets = useWidgetProps(selectedStyle);
  const services = useServices();
  const styleUpdate = useMutation({ mutationFn: (style: WidgetStyle) => services.couple.setWidgetStyle(style) });
  const isLocked = (style: WidgetStyle): boolean => !hasPremium && style !== FREE_WIDGET_STYLE;

  function describeAvailability(style: WidgetStyle): string {
    if (isLocked(style)) return "Needs Premium";
    if (style === couple.widgetStyle) return "In use";
    return style === FREE_WIDGET_STYLE ? "Free" : "Included in Premium";
  }

  function renderAction(): ReactNode {
    const label = WIDGET_STYLE_LABELS[selectedStyle];
    if (isLocked(selectedStyle))
      return <Button icon="sparkles" label="Unlock with Premium" onPress={() => navigation.navigate("Paywall")} />;
    const isInUse = selectedStyle === couple.widgetStyle;
    return (
      <Button
        label={isInUse ? `${label} is in use` : `Use ${label}`}
        disabled={isInUse}
        isLoading={styleUpdate.isPending}
        onPress={() => styleUpdate.mutate(selectedStyle, { onSuccess: () => showToast("Widget style changed") })}
      />
    );
  }

  return (
    <Screen>
      <Header title="Widget style" left={<BackButton />} />
      <ScrollContent>
        <WidgetShowcase widgets={widgets} />
        <View role="radiogroup" aria-label="Widget style">
          <RowGroup>
            {WIDGET_STYLES.map((style) => (
              <WidgetStyleOption
                key={style}
                widgetStyle={style}
                detail={describeAvailability(style)}
                isSelected={style === selectedStyle}
                disabled={styleUpdate.isPending}
                onSelect={() => {
                  styleUpdate.reset();
                  setPreviewedStyle(style);
                }}
              />
            ))}
          </RowGroup>
        </View>
        <Text variant="caption" color="textMuted" align="center">
          You and {couple.partner.displayName} share one style.
        </Text>
        <View style={styles.footer}>
          {styleUpdate.error && <ErrorMessage message={getErrorMessage(styleUpdate.error)} />}
          {renderAction()}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: "auto", gap: SPACING.md } });
