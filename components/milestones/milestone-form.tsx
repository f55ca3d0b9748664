import { isBlank, MAX_MILESTONE_TITLE_LENGTH, type MilestoneFields } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { RowGroup, SwitchRow } from "@/components/ui/list-row";
import { FormField } from "@/components/ui/text-field";
import { SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";

import { DateField } from "./date-field";
import { MilestoneHero } from "./milestone-hero";

type MilestoneFormProps = { control: Control<MilestoneFields>; disabled: boolean };

export function MilestoneForm({ control, disabled }: MilestoneFormProps): ReactNode {
  const { today } = useClock();
  const title = useWatch({ control, name: "title" });
  const date = useController({ control, name: "date" });
  const reminder = useController({ control, name: "remindYearly" });
  const preview = {
    title: isBlank(title) ? t("milestones.yourSpecialDay") : title.trim(),
    date: date.field.value,
    remindYearly: reminder.field.value,
  };
  return (
    <>
      {/* One title line, so that the field does not move while the user types. */}
      <MilestoneHero milestone={preview} today={today} titleLineCount={1} />
      <Card style={styles.fields}>
        <FormField
          control={control}
          name="title"
          label={t("milestones.title")}
          placeholder={t("milestones.titlePlaceholder")}
          lengthLimit={MAX_MILESTONE_TITLE_LENGTH}
          returnKeyType="done"
          readOnly={disabled}
        />
        <DateField
          value={preview.date}
          error={date.fieldState.error?.message}
          disabled={disabled}
          onChange={date.field.onChange}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          icon="notifications"
          title={t("milestones.remindUsEveryYear")}
          detail={t("common.reminderSchedule")}
          value={preview.remindYearly}
          disabled={disabled}
          onChange={reminder.field.onChange}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg } });
