import { MAX_MILESTONE_COUNT, selectWidgetMilestone } from "@lovesprig/core";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import { RefreshControl, SectionList, StyleSheet } from "react-native";

import { ConnectionBanner } from "@/components/connection-banner";
import { MilestoneRow, WidgetMilestoneCard } from "@/components/dates/milestone-items";
import { MILESTONE_LIMIT_MESSAGE } from "@/components/dates/milestone-labels";
import { MilestoneOptionsDialog } from "@/components/dates/milestone-options-dialog";
import { groupMilestones } from "@/components/dates/milestone-sections";
import { SyncPlaceholder } from "@/components/sync-placeholder";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/use-clock";
import { useManualRefresh } from "@/hooks/use-manual-refresh";
import { useResource } from "@/hooks/use-resource";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";

export function DatesScreen(): ReactNode {
  const navigation = useNavigation();
  const milestones = useResource("milestones");
  const { today } = useClock();
  const { widgetMilestoneId } = useStore(useServices().preferences);
  const refreshProps = useManualRefresh();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMilestone = milestones?.find(({ id }) => id === selectedId);
  const widgetMilestone = selectWidgetMilestone(milestones ?? [], widgetMilestoneId);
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

  function renderListHeader(): ReactElement {
    if (!milestones) return <SyncPlaceholder />;
    if (widgetMilestone) return <WidgetMilestoneCard milestone={widgetMilestone} {...itemProps} />;
    return (
      <EmptyState
        icon="calendar"
        title="Add your first date"
        message="Count the days since you met, or until you’re together again."
        action={{ label: "Add a date", icon: "add", onPress: addMilestone }}
      />
    );
  }

  return (
    <Screen>
      <Header
        title="Dates"
        right={
          <IconButton icon="add-circle" color="primary" label="New date" disabled={isAtLimit} onPress={addMilestone} />
        }
      />
      <ConnectionBanner />
      {isAtLimit && <Banner icon="alert-circle" message={MILESTONE_LIMIT_MESSAGE} style={styles.limitBanner} />}
      <SectionList
        sections={groupMilestones(otherMilestones, today)}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={renderListHeader()}
        renderSectionHeader={({ section }) => (
          <Text variant="label" color="textMuted" role="heading" style={styles.sectionTitle}>
            {section.title}
          </Text>
        )}
        renderItem={({ item }) => <MilestoneRow milestone={item} {...itemProps} />}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.list}
      />
      {selectedMilestone && (
        <MilestoneOptionsDialog
          milestone={selectedMilestone}
          isChosenForWidget={selectedId === widgetMilestoneId}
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
