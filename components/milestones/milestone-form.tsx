import {
  DEFAULT_MILESTONE_KIND,
  isBlank,
  isYearlyByDefault,
  MAX_MILESTONE_TITLE_LENGTH,
  type MilestoneFields,
  type MilestoneKind,
} from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useRef, type ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { RowGroup, SwitchRow } from "@/components/ui/list-row";
import { FormField } from "@/components/ui/text-field";
import { SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useHasMilestoneKinds } from "@/hooks/milestones/use-milestones";
import { getSuggestedTitle } from "@/services/milestones/milestone-labels";

import { DateField } from "./date-field";
import { KindPicker } from "./kind-picker";
import { MilestoneHero } from "./milestone-hero";

type MilestoneFormProps = { control: Control<MilestoneFields>; isNew: boolean; disabled: boolean };

export function MilestoneForm({ control, isNew, disabled }: MilestoneFormProps): ReactNode {
  const { today } = useClock();
  const title = useWatch({ control, name: "title" });
  const date = useController({ control, name: "date" });
  const reminder = useController({ control, name: "remindYearly" });
  const kind = useController({ control, name: "kind" });
  const hasKinds = useHasMilestoneKinds();
  const partnerName = useCouple().couple.partner.displayName;
  const isReminderDefaultRef = useRef(isNew);
  const preview = {
    kind: kind.field.value ?? DEFAULT_MILESTONE_KIND,
    title: isBlank(title) ? t("milestones.yourSpecialDay") : title.trim(),
    date: date.field.value,
    remindYearly: reminder.field.value,
  };

  function changeKind(nextKind: MilestoneKind): void {
    kind.field.onChange(nextKind);
    if (isReminderDefaultRef.current) reminder.field.onChange(isYearlyByDefault(nextKind));
  }

  function changeReminder(remindYearly: boolean): void {
    isReminderDefaultRef.current = false;
    reminder.field.onChange(remindYearly);
  }

  return (
    <>
      {hasKinds && <KindPicker value={preview.kind} disabled={disabled} onChange={changeKind} />}
      {/* One title line, so that the field does not move while the user types. */}
      <MilestoneHero milestone={preview} today={today} titleLineCount={1} />
      <Card style={styles.fields}>
        <FormField
          control={control}
          name="title"
          label={t("milestones.title")}
          placeholder={t("milestones.titlePlaceholder", { example: getSuggestedTitle(preview.kind, partnerName) })}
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
          title={preview.kind === "countdown" ? t("milestones.repeatEveryYear") : t("milestones.remindUsEveryYear")}
          detail={t("common.reminderSchedule")}
          value={preview.remindYearly}
          disabled={disabled}
          onChange={changeReminder}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg } });
