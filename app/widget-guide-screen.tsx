import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";

import { ErrorMessage } from "@/components/ui/error-message";
import { BackButton, Header } from "@/components/ui/header";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { WidgetShowcase } from "@/components/widgets/widget-showcase";
import { WidgetSteps } from "@/components/widgets/widget-steps";
import { SPACING } from "@/constants/theme";
import { WIDGET_STYLE_LABELS } from "@/constants/widget-styles";
import { useCouple } from "@/hooks/use-couple";
import { useServices } from "@/hooks/use-services";
import { useWidgetProps } from "@/hooks/use-widget-props";
import { reportUnexpectedError } from "@/services/api/errors";
import type { WidgetKind } from "@/services/platform";
import { WIDGET_DEFINITIONS, WIDGET_KINDS } from "@/widgets/widget-definitions";

import type { StackScreenProps } from "./navigation/routes";

export function WidgetGuideScreen({ navigation }: StackScreenProps<"WidgetGuide">): ReactNode {
  const { platform, preferences } = useServices();
  const { partner, widgetStyle } = useCouple().couple;
  const widgets = useWidgetProps();
  const canRequestPin = platform.widgets.requestPin !== undefined;
  const pinRequest = useMutation({ mutationFn: async (kind: WidgetKind) => platform.widgets.requestPin?.(kind) });

  useEffect(() => {
    preferences.updateFields({ hasSeenWidgetOffer: true }).catch(reportUnexpectedError);
  }, [preferences]);

  return (
    <Screen>
      <Header title="Add widgets" left={<BackButton />} />
      <ScrollContent>
        <WidgetShowcase widgets={widgets} />
        <Text color="textMuted" align="center" style={styles.summary}>
          See the latest note from {partner.displayName} and count your days, without opening the app.
        </Text>
        {canRequestPin && (
          <RowGroup>
            {WIDGET_KINDS.map((kind) => (
              <ListRow
                key={kind}
                icon="add"
                title={`Add “${WIDGET_DEFINITIONS[kind].label}”`}
                onPress={() => pinRequest.mutate(kind)}
              />
            ))}
          </RowGroup>
        )}
        {(pinRequest.isError || pinRequest.data === false) && (
          <ErrorMessage message="This phone can’t add widgets from here. Follow the steps below." />
        )}
        <WidgetSteps title={canRequestPin ? "Or add them yourself" : "How to add them"} />
        <RowGroup title="Make them yours">
          <ListRow
            icon="color-palette"
            title="Choose a style"
            detail={WIDGET_STYLE_LABELS[widgetStyle]}
            onPress={() => navigation.navigate("WidgetStyle")}
          />
          <ListRow
            icon="calendar"
            title="Choose the date"
            detail="Use “Show on widget” in Dates"
            onPress={() => navigation.popTo("Tabs", { screen: "Dates" })}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: SPACING.lg } });
