import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import licenses from "@/assets/licenses.json";
import { BackButton, Header } from "@/components/ui/header";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/constants/theme";

export function LicensesScreen(): ReactNode {
  const [selectedEntry, setSelectedEntry] = useState<(typeof licenses.entries)[number] | null>(null);
  return (
    <Screen>
      <Header title={t("settings.licenses")} left={<BackButton />} />
      <FlatList
        data={licenses.entries}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text color="textMuted" style={styles.introduction}>
            {t("settings.licensesMessage")}
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow icon="cube" title={item.name} detail={item.license} onPress={() => setSelectedEntry(item)} />
        )}
      />
      {selectedEntry && (
        <Sheet title={selectedEntry.name} onClose={() => setSelectedEntry(null)}>
          {/* A focusable child lets a keyboard scroll the sheet. */}
          <View tabIndex={0}>
            <Text variant="caption" selectable>
              {licenses.texts[selectedEntry.textIndex]}
            </Text>
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { width: "100%", maxWidth: SIZES.contentWidth, alignSelf: "center" },
  introduction: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
