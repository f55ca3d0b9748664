import { FREE_WIDGET_STYLE, WIDGET_STYLES, type WidgetStyle } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { BackButton, Header } from "@/components/ui/header";
import { RowGroup } from "@/components/ui/list-row";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { WidgetShowcase } from "@/components/widgets/widget-showcase";
import { WidgetStyleOption } from "@/components/widgets/widget-style-option";
import { SPACING } from "@/constants/theme";
import { useCouple, useCoupleCommands } from "@/hooks/couple/use-couple";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import { useWidgetSource } from "@/hooks/widgets/use-widget-source";
import { getErrorMessage } from "@/services/errors/error-messages";

/** Selecting a style only previews it, so that a free couple can see all of them; the button applies it. */
export function WidgetStyleScreen({ navigation }: StackScreenProps<"WidgetStyle">): ReactNode {
  const { couple, hasPremium } = useCouple();
  const showToast = useShowToast();
  const [previewedStyle, setPreviewedStyle] = useState<WidgetStyle | null>(null);
  const selectedStyle = previewedStyle ?? couple.widgetStyle;
  const source = useWidgetSource();
  const commands = useCoupleCommands();
  const styleUpdate = useMutation({ mutationFn: (style: WidgetStyle) => commands.setWidgetStyle(style) });
  const isLocked = (style: WidgetStyle): boolean => !hasPremium && style !== FREE_WIDGET_STYLE;

  function describeAvailability(style: WidgetStyle): string {
    if (isLocked(style)) return t("widgets.needsPremium");
    if (style === couple.widgetStyle) return t("widgets.inUse");
    return style === FREE_WIDGET_STYLE ? t("widgets.free") : t("widgets.includedInPremium");
  }

  function renderAction(): ReactNode {
    const label = t(`widgets.style.${selectedStyle}`);
    if (isLocked(selectedStyle))
      return (
        <Button icon="sparkles" label={t("widgets.unlockWithPremium")} onPress={() => navigation.navigate("Paywall")} />
      );
    const isInUse = selectedStyle === couple.widgetStyle;
    return (
      <Button
        label={isInUse ? t("widgets.styleInUse", { label }) : t("widgets.useLabel", { label })}
        disabled={isInUse}
        isLoading={styleUpdate.isPending}
        onPress={() =>
          styleUpdate.mutate(selectedStyle, { onSuccess: () => showToast(t("widgets.widgetStyleChanged")) })
        }
      />
    );
  }

  return (
    <Screen>
      <Header title={t("widgets.widgetStyle")} left={<BackButton />} />
      <ScrollContent>
        <WidgetShowcase source={{ ...source, snapshot: { ...source.snapshot, style: selectedStyle } }} />
        <View role="radiogroup" aria-label={t("widgets.widgetStyle")}>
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
          {t("widgets.sharedStyleCaption", { partnerName: couple.partner.displayName })}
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
