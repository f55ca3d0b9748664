import { isBlank, MAX_MILESTONE_TITLE_LENGTH, type MilestoneFields } from "@lovesprig/core";
import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { RowGroup, SwitchRow } from "@/components/ui/list-row";
import { FormField } from "@/components/ui/text-field";
import { SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/use-clock";

import { DateField } from "./date-field";
import { MilestoneHero } from "./milestone-hero";

type MilestoneFormProps = { control: Control<MilestoneFields>; disabled: boolean };

export function MilestoneForm({ control, disabled }: MilestoneFormProps): ReactNode {
  const { today } = useClock();
  const title = useWatch({ control, name: "title" });
  const date = useController({ control, name: "date" });
  const reminder = useController({ control, name: "remindYearly" });
  const preview = {
    title: isBlank(title) ? "Your special day" : title.trim(),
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
          label="Title"
          placeholder="e.g. The day we met"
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
          title="Remind us every year"
          detail="The day before and on the day"
          value={preview.remindYearly}
          disabled={disabled}
          onChange={reminder.field.onChange}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg } });
