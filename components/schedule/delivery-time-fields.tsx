import type { Instant, LocalTime } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { ListRow, RowGroup, SwitchRow } from "@/components/ui/list-row";
import { SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useDevice } from "@/hooks/device/use-device";
import { formatCalendarDate, formatTimeOfDay } from "@/services/formatting/format-time";
import type { DatePickerProps } from "@/services/platform";
import { getZoneInstant, getZoneTime } from "@/services/schedule/delivery-times";

type PickerMode = NonNullable<DatePickerProps["mode"]>;
type DeliveryTimeFieldsProps = { value: Instant; hasZoneChoice: boolean; onChange: (value: Instant) => void };

function formatPickerValue(mode: PickerMode, { date, hour, minute }: LocalTime): string {
  return mode === "date" ? date : [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
}

function parsePickerValue(mode: PickerMode, pickerValue: string): Partial<LocalTime> {
  const [hour, minute] = pickerValue.split(":").map(Number);
  return mode === "date" ? { date: pickerValue } : { hour, minute };
}

/** Edits an instant as a date and a time, on the partner's clock or on the user's. */
export function DeliveryTimeFields({ value, hasZoneChoice, onChange }: DeliveryTimeFieldsProps): ReactNode {
  const { DatePicker } = useDevice();
  const { partner } = useCouple().couple;
  const { timeZone } = useClock();
  const [usesPartnerZone, setUsesPartnerZone] = useState(true);
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const zone = usesPartnerZone ? partner : { timeZone };
  const localTime = getZoneTime(new Date(value), zone);

  function renderField(mode: PickerMode, icon: IconName, detail: string): ReactNode {
    return (
      <View>
        <ListRow
          icon={icon}
          title={t(`schedule.${mode}`)}
          detail={detail}
          onPress={() => setPickerMode(mode === pickerMode ? null : mode)}
        />
        {mode === pickerMode && (
          <View style={styles.picker}>
            <DatePicker
              mode={mode}
              value={formatPickerValue(mode, localTime)}
              onChange={(pickerValue) =>
                onChange(getZoneInstant({ ...localTime, ...parsePickerValue(mode, pickerValue) }, zone))
              }
              onClose={() => setPickerMode(null)}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <RowGroup>
      {renderField("date", "calendar", formatCalendarDate(localTime.date, "full"))}
      {renderField("time", "time", formatTimeOfDay(localTime))}
      {hasZoneChoice && (
        <SwitchRow
          icon="earth"
          title={t("schedule.usePartnerZone", { partnerName: partner.displayName })}
          value={usesPartnerZone}
          onChange={(isEnabled) => {
            setPickerMode(null);
            setUsesPartnerZone(isEnabled);
          }}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ picker: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
