import { LANGUAGE_DEFINITIONS, LANGUAGES, t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BackButton, Header } from "@/components/ui/header";
import { Icon } from "@/components/ui/icon";
import { RowGroup } from "@/components/ui/list-row";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SIZES, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useChosenLanguage } from "@/hooks/language/use-language";
import { playHaptic } from "@/hooks/ui/haptics";

export function LanguageScreen(): ReactNode {
  const [chosenLanguage, chooseLanguage] = useChosenLanguage();
  const partnerName = useCouple().couple.partner.displayName;
  return (
    <Screen>
      <Header title={t("settings.language")} left={<BackButton />} />
      <ScrollContent>
        <View role="radiogroup" aria-label={t("settings.language")}>
          <RowGroup>
            {[null, ...LANGUAGES].map((language) => (
              <Touchable
                key={language ?? "system"}
                role="radio"
                aria-checked={language === chosenLanguage}
                accessibilityLanguage={language ?? undefined}
                onPress={() => {
                  playHaptic("selection");
                  chooseLanguage(language);
                }}
                style={styles.row}
              >
                <View style={styles.mark}>
                  <Icon
                    name={language === chosenLanguage ? "checkmark-circle" : "ellipse-outline"}
                    size={24}
                    color={language === chosenLanguage ? "primary" : "outline"}
                  />
                </View>
                <Text variant="bodyBold" style={styles.name}>
                  {language ? LANGUAGE_DEFINITIONS[language].name : t("settings.systemLanguage")}
                </Text>
              </Touchable>
            ))}
          </RowGroup>
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {t("settings.languageMessage", { partnerName })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  mark: { paddingHorizontal: SPACING.xs + 1 },
  name: { flex: 1 },
});
