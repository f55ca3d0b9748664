import { zodResolver } from "@hookform/resolvers/zod";
import { type MilestoneFields, milestoneFieldsSchema } from "@lovesprig/core";
import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { MilestoneForm } from "@/components/dates/milestone-form";
import { useSaveMilestone } from "@/components/dates/use-save-milestone";
import { DiscardGuard } from "@/components/discard-guard";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { playHaptic } from "@/components/ui/haptics";
import { CloseButton, Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { useShowToast } from "@/components/ui/toast";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useClock } from "@/hooks/use-clock";
import { useResource } from "@/hooks/use-resource";

import type { StackScreenProps } from "./navigation/routes";

const DELETED_MESSAGE = "This date was just deleted. Save to add it again.";

export function MilestoneFormScreen({ navigation, route }: StackScreenProps<"MilestoneForm">): ReactNode {
  const editedId = route.params?.milestoneId;
  const milestone = useResource("milestones")?.find(({ id }) => id === editedId);
  const { today } = useClock();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const { saveMilestone, isSaving, isSaved, isDeleted, errorMessage } = useSaveMilestone(editedId);
  const {
    control,
    handleSubmit,
    formState: { dirtyFields },
  } = useForm<MilestoneFields>({
    resolver: zodResolver(milestoneFieldsSchema),
    defaultValues: milestone ? undefined : { title: "", date: today, remindYearly: true },
    // Unedited fields follow the partner's changes, so that a save does not revert them.
    values: milestone && { title: milestone.title, date: milestone.date, remindYearly: milestone.remindYearly },
    resetOptions: { keepDirtyValues: true },
  });

  // Only one at a time: they do not scroll, and two would leave no room for a field above the keyboard.
  const notice = errorMessage ?? (isDeleted ? DELETED_MESSAGE : null);
  useAnnouncement(notice);
  // An effect, so that the guard is inactive before the screen is removed.
  useEffect(() => {
    if (!isSaved || !isFocused) return;
    playHaptic("success");
    showToast("Date saved");
    navigation.goBack();
  }, [isFocused, isSaved, navigation, showToast]);

  return (
    <Screen>
      <Header
        title={editedId ? "Edit date" : "New date"}
        left={<CloseButton />}
        right={
          <Button
            label="Save"
            isCompact
            isLoading={isSaving}
            onPress={handleSubmit(saveMilestone, () => playHaptic("warning"))}
            style={styles.saveButton}
          />
        }
      />
      {notice !== null && (
        <Banner
          icon="alert-circle"
          message={notice}
          color={errorMessage ? "danger" : "warning"}
          style={styles.notice}
        />
      )}
      <ScrollContent>
        <MilestoneForm control={control} disabled={isSaving || isSaved} />
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={Object.values(dirtyFields).some(Boolean) && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginRight: SPACING.sm, paddingHorizontal: SPACING.lg },
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
