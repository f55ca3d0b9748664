import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { RowGroup } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";

import { StepIllustration, type StepScene } from "./step-illustration";

const IOS_SCENES: StepScene[] = ["hold", "edit", "search"];
const ANDROID_SCENES: StepScene[] = ["hold", "menu", "drag"];

type WidgetStepsProps = { title: string };

/** How to add a widget through this platform's widget picker. */
export function WidgetSteps({ title }: WidgetStepsProps): ReactNode {
  return (
    <RowGroup title={title}>
      {(Platform.OS === "android" ? ANDROID_SCENES : IOS_SCENES).map((scene, index) => (
        <View key={scene} accessible style={styles.step}>
          <StepIllustration scene={scene} />
          <View style={styles.texts}>
            <Text variant="bodyBold">
              {t("widgets.numberedStep", { number: index + 1, title: t(`widgets.steps.${scene}.title`) })}
            </Text>
            <Text variant="caption" color="textMuted">
              {t(`widgets.steps.${scene}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});
