import {
  DEFAULT_MILESTONE_KIND,
  isYearlyByDefault,
  milestoneFieldsSchema,
  type MilestoneFields,
} from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { DiscardGuard } from "@/components/forms/discard-guard";
import { MilestoneForm } from "@/components/milestones/milestone-form";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { CloseButton, Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useSaveMilestone } from "@/hooks/milestones/use-save-milestone";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { useResource } from "@/hooks/sync/use-resource";
import { createFormResolver } from "@/hooks/ui/form-resolver";
import { playHaptic } from "@/hooks/ui/haptics";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useShowToast } from "@/hooks/ui/use-show-toast";

export function MilestoneFormScreen({ navigation, route }: StackScreenProps<"MilestoneForm">): ReactNode {
  const editedId = route.params?.milestoneId;
  const milestone = useResource("milestones")?.find(({ id }) => id === editedId);
  const { kind = DEFAULT_MILESTONE_KIND, title = "" } = route.params?.suggestion ?? {};
  const { today } = useClock();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const { saveMilestone, isSaving, isSaved, isDeleted, errorMessage } = useSaveMilestone(editedId);
  const {
    control,
    handleSubmit,
    formState: { dirtyFields },
  } = useForm<MilestoneFields>({
    resolver: createFormResolver(milestoneFieldsSchema),
    defaultValues: milestone ? undefined : { kind, title, date: today, remindYearly: isYearlyByDefault(kind) },
    // Unedited fields follow the partner's changes, so that a save does not revert them.
    values: milestone && {
      kind: milestone.kind,
      title: milestone.title,
      date: milestone.date,
      remindYearly: milestone.remindYearly,
    },
    resetOptions: { keepDirtyValues: true },
  });

  // Only one at a time: they do not scroll, and two would leave no room for a field above the keyboard.
  const notice = errorMessage ?? (isDeleted ? t("milestones.dateWasJustDeleted") : null);
  useAnnouncement(notice);
  // An effect, so that the guard is inactive before the screen is removed.
  useEffect(() => {
    if (!isSaved || !isFocused) return;
    playHaptic("success");
    showToast(t("milestones.dateSaved"));
    navigation.goBack();
  }, [isFocused, isSaved, navigation, showToast]);

  return (
    <Screen>
      <Header
        title={editedId ? t("milestones.editDate") : t("milestones.newDate")}
        left={<CloseButton />}
        right={
          <Button
            label={t("common.save")}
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
        <MilestoneForm control={control} isNew={!editedId} disabled={isSaving || isSaved} />
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={Object.values(dirtyFields).some(Boolean) && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginRight: SPACING.sm, paddingHorizontal: SPACING.lg },
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
