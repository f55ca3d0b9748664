import { t } from "@lovesprig/locales";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ErrorMessage } from "@/components/ui/error-message";
import { BackButton, Header } from "@/components/ui/header";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { WidgetPreviewRow } from "@/components/widgets/widget-preview-row";
import { WidgetSteps } from "@/components/widgets/widget-steps";
import { SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useWidgetProps } from "@/hooks/widgets/use-widget-props";
import { useWidgetOffer, useWidgetPinning } from "@/hooks/widgets/use-widget-setup";
import { getWidgetDefinition, WIDGET_KINDS } from "@/widgets/widget-definitions";

export function WidgetGuideScreen({ navigation }: StackScreenProps<"WidgetGuide">): ReactNode {
  const { markOfferSeen } = useWidgetOffer();
  const { partner, widgetStyle } = useCouple().couple;
  const widgets = useWidgetProps();
  const { canRequestPin, hasPinFailed, requestPin } = useWidgetPinning();

  useEffect(markOfferSeen, [markOfferSeen]);

  return (
    <Screen>
      <Header title={t("widgets.addWidgets")} left={<BackButton />} />
      <ScrollContent>
        <WidgetPreviewRow widgets={widgets} />
        <Text color="textMuted" align="center" style={styles.summary}>
          {t("widgets.guideSummary", { partnerName: partner.displayName })}
        </Text>
        {canRequestPin && (
          <RowGroup>
            {WIDGET_KINDS.map((kind) => (
              <ListRow
                key={kind}
                icon="add"
                title={t("widgets.addLabel", { label: getWidgetDefinition(kind).label })}
                onPress={() => requestPin(kind)}
              />
            ))}
          </RowGroup>
        )}
        {hasPinFailed && <ErrorMessage message={t("widgets.pinFailure")} />}
        <WidgetSteps title={canRequestPin ? t("widgets.orAddThemYourself") : t("widgets.howToAddThem")} />
        <RowGroup title={t("widgets.makeThemYours")}>
          <ListRow
            icon="color-palette"
            title={t("widgets.chooseAStyle")}
            detail={t(`widgets.style.${widgetStyle}`)}
            onPress={() => navigation.navigate("WidgetStyle")}
          />
          <ListRow
            icon="calendar"
            title={t("widgets.chooseTheDate")}
            detail={t("widgets.chooseDateDetail")}
            onPress={() => navigation.popTo("Tabs", { screen: "Dates" })}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: SPACING.lg } });
