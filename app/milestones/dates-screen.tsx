import { MAX_MILESTONE_COUNT } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { RefreshControl, SectionList, StyleSheet } from "react-native";

import { EmptyDates } from "@/components/milestones/empty-dates";
import { MilestoneRow, WidgetMilestoneCard } from "@/components/milestones/milestone-items";
import { MilestoneOptionsDialog } from "@/components/milestones/milestone-options-dialog";
import { ConnectionBanner } from "@/components/sync/connection-banner";
import { SyncPlaceholder } from "@/components/sync/sync-placeholder";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useWidgetMilestone } from "@/hooks/milestones/use-milestones";
import { useManualRefresh } from "@/hooks/sync/use-manual-refresh";
import { useResource } from "@/hooks/sync/use-resource";
import { describeMilestoneLimit } from "@/services/milestones/milestone-labels";
import { groupMilestones } from "@/services/milestones/milestone-sections";

export function DatesScreen(): ReactNode {
  const navigation = useNavigation();
  const milestones = useResource("milestones");
  const { today } = useClock();
  const { milestone: widgetMilestone, isChosen } = useWidgetMilestone();
  const refreshProps = useManualRefresh();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMilestone = milestones?.find(({ id }) => id === selectedId);
  const otherMilestones = milestones?.filter((milestone) => milestone !== widgetMilestone) ?? [];
  const isAtLimit = (milestones?.length ?? 0) >= MAX_MILESTONE_COUNT;
  // A deleted milestone can be restored under its id, which must not reopen the dialog.
  if (selectedId !== null && !selectedMilestone) setSelectedId(null);

  const addMilestone = (): void => navigation.navigate("MilestoneForm");

  function editMilestone(milestoneId: string): void {
    setSelectedId(null);
    navigation.navigate("MilestoneForm", { milestoneId });
  }

  const itemProps = { today, onEdit: editMilestone, onShowOptions: setSelectedId };

  return (
    <Screen>
      <Header
        title={t("common.tab.Dates")}
        right={
          <IconButton
            icon="add-circle"
            color="primary"
            label={t("milestones.newDate")}
            disabled={isAtLimit}
            onPress={addMilestone}
          />
        }
      />
      <ConnectionBanner />
      {isAtLimit && <Banner icon="alert-circle" message={describeMilestoneLimit()} style={styles.limitBanner} />}
      {widgetMilestone ? (
        <SectionList
          sections={groupMilestones(otherMilestones, today)}
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={<WidgetMilestoneCard milestone={widgetMilestone} {...itemProps} />}
          renderSectionHeader={({ section }) => (
            <Text variant="label" color="textMuted" role="heading" style={styles.sectionTitle}>
              {section.title}
            </Text>
          )}
          renderItem={({ item }) => <MilestoneRow milestone={item} {...itemProps} />}
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
          {milestones ? <EmptyDates onAdd={addMilestone} /> : <SyncPlaceholder />}
        </ScrollContent>
      )}
      {selectedMilestone && (
        <MilestoneOptionsDialog
          milestone={selectedMilestone}
          isChosenForWidget={isChosen && selectedMilestone === widgetMilestone}
          onEdit={editMilestone}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    width: "100%",
    maxWidth: SIZES.contentWidth,
    alignSelf: "center",
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  limitBanner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  sectionTitle: { marginTop: SPACING.lg, paddingHorizontal: SPACING.lg },
});
