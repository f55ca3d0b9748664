import { t } from "@lovesprig/locales";
import { useEffect, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import { ErrorMessage } from "@/components/ui/error-message";
import { BackButton, Header } from "@/components/ui/header";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { type ShowcaseRows, WidgetShowcase } from "@/components/widgets/widget-showcase";
import { WidgetSteps } from "@/components/widgets/widget-steps";
import { SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useWidgetOffer, useWidgetPinning } from "@/hooks/widgets/use-widget-setup";
import { useWidgetSource } from "@/hooks/widgets/use-widget-source";
import { addSampleContent } from "@/widgets/sample-source";
import { getWidgetDefinition, WIDGET_KINDS } from "@/widgets/widget-definitions";

const LOCK_SCREEN_ROWS: ShowcaseRows = [
  [
    ["plant", "accessoryRectangular"],
    ["plant", "accessoryCircular"],
    ["date", "accessoryCircular"],
  ],
];

export function WidgetGuideScreen({ navigation }: StackScreenProps<"WidgetGuide">): ReactNode {
  const { markOfferSeen } = useWidgetOffer();
  const { partner, widgetStyle } = useCouple().couple;
  const source = useWidgetSource();
  const sampleSource = addSampleContent(source);
  const hasSamples = source.imageUri === null || source.snapshot.milestoneDate === null;
  const { canRequestPin, hasPinFailed, requestPin } = useWidgetPinning();

  useEffect(markOfferSeen, [markOfferSeen]);

  return (
    <Screen>
      <Header title={t("widgets.addWidgets")} left={<BackButton />} />
      <ScrollContent>
        <WidgetShowcase source={sampleSource} />
        <Text color="textMuted" align="center" style={styles.summary}>
          {t("widgets.guideSummary", { partnerName: partner.displayName })}
          {hasSamples && ` ${t("widgets.sample.caption")}`}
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
        {Platform.OS !== "android" && (
          <>
            <WidgetShowcase source={sampleSource} rows={LOCK_SCREEN_ROWS} />
            <Text variant="caption" color="textMuted" align="center" style={styles.summary}>
              {t("widgets.lockScreenSteps")}
            </Text>
          </>
        )}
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
