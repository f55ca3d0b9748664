import { DEFAULT_MILESTONE_KIND, MILESTONE_KINDS } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import { EmptyState } from "@/components/ui/empty-state";
import { Illustration } from "@/components/ui/illustration";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { INK_COLORS } from "@/constants/brush";
import { useCouple } from "@/hooks/couple/use-couple";
import { useHasMilestoneKinds } from "@/hooks/milestones/use-milestones";
import { useColors } from "@/hooks/ui/use-theme";
import { getSuggestedTitle } from "@/services/milestones/milestone-labels";

import { ICON_BY_KIND } from "./kind-icons";

const BINDING_PATH = "M-56 -24v-14q0 -12 12 -12h88q12 0 12 12v14z";
const RINGS_PATH = "M-28 -58v16M28 -58v16";
const DAYS_PATH = "M-38 -8h4M-38 14h4M-38 36h4M-16 -8h4M-16 36h4M34 36h4";
const HEART_PATH = "M16 3C11 -10 -4 -7 -3 6C-1 15 10 21 15 27C23 20 34 13 34 3C33 -9 18 -9 14 5";

function Suggestions(): ReactNode {
  const navigation = useNavigation();
  const partnerName = useCouple().couple.partner.displayName;
  const kinds = useHasMilestoneKinds() ? MILESTONE_KINDS : [DEFAULT_MILESTONE_KIND];
  return (
    <RowGroup>
      {kinds.map((kind) => {
        const title = getSuggestedTitle(kind, partnerName);
        return (
          <ListRow
            key={kind}
            icon={ICON_BY_KIND[kind]}
            title={title}
            onPress={() => navigation.navigate("MilestoneForm", { suggestion: { kind, title } })}
          />
        );
      })}
    </RowGroup>
  );
}

type EmptyDatesProps = { onAdd: () => void };

export function EmptyDates({ onAdd }: EmptyDatesProps): ReactNode {
  const { primary } = useColors();
  const pageProps = { x: -56, y: -50, width: 112, height: 104, rx: 12, strokeOpacity: 0.3, strokeWidth: 1.5 };
  return (
    <>
      <EmptyState
        icon={
          <Illustration>
            <G transform="translate(110 88) rotate(-6)">
              <Rect {...pageProps} fill={INK_COLORS.White} stroke={primary} />
              <Path d={BINDING_PATH} fill={INK_COLORS.Pink} />
              <Path d={RINGS_PATH} stroke={INK_COLORS.Green} strokeWidth={5} />
              <Path d={DAYS_PATH} stroke={INK_COLORS.Black} />
              <Path d={HEART_PATH} stroke={INK_COLORS.Red} strokeWidth={4} />
            </G>
          </Illustration>
        }
        title={t("common.addYourFirstDate")}
        message={t("milestones.emptyMessage")}
        action={{ label: t("milestones.addADate"), icon: "add", onPress: onAdd }}
      />
      <Suggestions />
    </>
  );
}
