import { getCalendarDate } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import type { ColorScheme } from "@/constants/theme";
import { getWidgetColors, isWidgetDimmed, LOCK_SCREEN_COLORS } from "@/constants/widget-styles";
import type { WidgetKind } from "@/services/platform";

import { designDate } from "./date-design";
import { type DesignContext, designMessage } from "./design-parts";
import { designNote } from "./note-design";
import { designOverview, fitsOverview } from "./overview-design";
import { designPlant } from "./plant-design";
import { isLockScreenFamily, type WidgetFamily } from "./widget-definitions";
import { ICONS, type Size, type WidgetLayout } from "./widget-layout";

const CORNER_RADIUS = 22;
const DESIGNS_BY_KIND = { note: designNote, plant: designPlant, date: designDate };

/** What widgets show, and the instant at which they show it. */
export type WidgetSource = Pick<DesignContext, "snapshot" | "imageUri" | "now"> & {
  timeZone: string;
  /** The app has not shared its state, so `snapshot` says nothing about the account. */
  isUnavailable?: boolean;
};

/** Android has no `family`: `size` alone selects a home screen design. */
export type WidgetTarget = { kind: WidgetKind; size: Size; scheme: ColorScheme; family?: WidgetFamily };

function designAreas(
  { kind, size }: WidgetTarget,
  context: DesignContext,
  isUnavailable: boolean,
): WidgetLayout["areas"] {
  const frame = { x: 0, y: 0, ...size };
  const { accountState } = context.snapshot;
  if (accountState !== "paired") {
    const title = t(
      isUnavailable ? "widgets.openLovesprig" : accountState === "signedOut" ? "common.signIn" : "widgets.pairUp",
    );
    const icon = kind === "plant" ? ICONS.leaf : ICONS.heart;
    const message = { icon, title, detail: t(`widgets.purpose.${kind}`), link: { target: "home" } as const };
    return [{ frame, ...designMessage(message, size, context) }];
  }
  if (kind === "note" && fitsOverview(size)) return designOverview(size, context);
  return [{ frame, ...DESIGNS_BY_KIND[kind](size, context) }];
}

/** The only description of how a widget looks. The platforms draw the result and decide nothing. */
export function designWidget(
  { snapshot, imageUri, now, timeZone, isUnavailable = false }: WidgetSource,
  target: WidgetTarget,
): WidgetLayout {
  const { size, scheme, family } = target;
  const lockScreenFamily = isLockScreenFamily(family) ? family : null;
  const colors = lockScreenFamily ? LOCK_SCREEN_COLORS : getWidgetColors(snapshot.style, scheme);
  const context: DesignContext = {
    snapshot,
    imageUri: lockScreenFamily ? null : imageUri,
    now,
    today: getCalendarDate(now, timeZone),
    colors,
    isDimmed: isWidgetDimmed(snapshot.style, scheme),
    lockScreenFamily,
  };
  return {
    size,
    cornerRadius: lockScreenFamily ? 0 : CORNER_RADIUS,
    background: [colors.backgroundTop, colors.backgroundBottom],
    areas: designAreas(target, context, isUnavailable),
  };
}
