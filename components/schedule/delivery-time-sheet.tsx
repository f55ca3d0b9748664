import type { Instant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ICON_BY_KIND } from "@/components/milestones/kind-icons";
import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import type { IconName } from "@/components/ui/icon";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useResource } from "@/hooks/sync/use-resource";
import {
  findTimeProblem,
  formatDeliveryTime,
  getNextMorning,
  listDateSuggestions,
} from "@/services/schedule/delivery-times";

import { DeliveryTimeFields } from "./delivery-time-fields";

type DeliveryTimeSheetProps = {
  title: string;
  /** Where the pickers start, unless it has passed. The default is the partner's morning. */
  initialTime?: Instant;
  /** The selected time while it is being saved. */
  pendingTime?: Instant;
  notice?: ReactNode;
  onSelect: (deliverAt: Instant) => void;
  onClose: () => void;
};

/** Offers the partner's morning, the mornings of upcoming dates, and any other time. Both steps are one `Sheet`. */
export function DeliveryTimeSheet({
  title,
  initialTime,
  pendingTime,
  notice,
  onSelect,
  onClose,
}: DeliveryTimeSheetProps): ReactNode {
  const clock = useClock();
  const { partner } = useCouple().couple;
  const milestones = useResource("milestones") ?? [];
  const [customTime, setCustomTime] = useState<Instant | null>(null);
  const morning = getNextMorning(partner, clock.now);

  function renderSuggestion(key: string, icon: IconName, label: string, deliverAt: Instant): ReactNode {
    return (
      <ListRow
        key={key}
        icon={icon}
        title={label}
        detail={formatDeliveryTime(deliverAt, partner, clock).join("\n")}
        isLoading={deliverAt === pendingTime}
        onPress={() => pendingTime === undefined && onSelect(deliverAt)}
      />
    );
  }

  if (customTime === null)
    return (
      <Sheet title={title} header={notice} onClose={onClose}>
        <RowGroup>
          {renderSuggestion(
            "morning",
            "sunny",
            t("schedule.partnerMorning", { partnerName: partner.displayName }),
            morning,
          )}
          {listDateSuggestions(milestones, partner, clock.now).map(({ milestone, deliverAt }) =>
            renderSuggestion(milestone.id, ICON_BY_KIND[milestone.kind], milestone.title, deliverAt),
          )}
          <ListRow
            icon="calendar"
            title={t("schedule.pickTime")}
            onPress={() =>
              setCustomTime(initialTime && !findTimeProblem(initialTime, clock.now) ? initialTime : morning)
            }
          />
        </RowGroup>
      </Sheet>
    );

  const problem = findTimeProblem(customTime, clock.now);
  const timeLabels = formatDeliveryTime(customTime, partner, clock);
  const footer = (
    <>
      {problem ? (
        <ErrorMessage message={t(`schedule.problem.${problem}`)} />
      ) : (
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {timeLabels.join("\n")}
        </Text>
      )}
      <Button
        label={t("schedule.confirm")}
        icon="time"
        disabled={problem !== null}
        isLoading={pendingTime !== undefined}
        onPress={() => onSelect(customTime)}
        style={styles.button}
      />
    </>
  );
  return (
    <Sheet title={t("schedule.pickTime")} header={notice} footer={footer} onClose={() => setCustomTime(null)}>
      <DeliveryTimeFields value={customTime} hasZoneChoice={timeLabels.length > 1} onChange={setCustomTime} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.xs } });
