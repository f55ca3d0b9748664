import { MAX_MILESTONE_COUNT, selectWidgetMilestone } from "@lovesprig/core";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { RefreshControl, SectionList, StyleSheet } from "react-native";

import { ConnectionBanner } from "@/components/connection-banner";
import { EmptyDates } from "@/components/dates/empty-dates";
import { MilestoneRow, WidgetMilestoneCard } from "@/components/dates/milestone-items";
import { MILESTONE_LIMIT_MESSAGE } from "@/components/dates/milestone-labels";
import { MilestoneOptionsDialog } from "@/components/dates/milestone-options-dialog";
import { groupMilestones } from "@/components/dates/milestone-sections";
import { SyncPlaceholder } from "@/components/sync-placeholder";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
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
