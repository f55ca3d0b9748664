import { t } from "@lovesprig/locales";
import { getFocusedRouteNameFromRoute, useNavigation, type NavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FadeInView } from "@/components/ui/fade-in-view";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useIsAppUncovered } from "@/hooks/device/use-is-screen-visible";
import type { StackRoutes } from "@/hooks/navigation/routes";
import { useArrival } from "@/hooks/notes/use-arrival";
import { useCanvasInvitation } from "@/hooks/together/use-shared-canvas";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { useTimeout } from "@/hooks/ui/use-timeout";

import { NoteImage } from "./note-image";

const DURATION_MS = 5000;
const THUMBNAIL_SIZE = 34;
const HEADER_BUTTON_WIDTH = SIZES.touchTarget + SPACING.sm;
/** On these screens only an invitation can be tapped. */
const DRAWING_ROUTE_NAMES: readonly string[] = ["Canvas", "SharedCanvas", "Photo"] satisfies (keyof StackRoutes)[];

type BannerPillProps = {
  message: string;
  picture: ReactNode;
  /** Without it, every touch passes through the banner. */
  onPress?: () => void;
  onTimeout: () => void;
  isOnEditor: boolean;
  isOnHome: boolean;
};

function BannerPill({ message, picture, onPress, onTimeout, isOnEditor, isOnHome }: BannerPillProps): ReactNode {
  const styles = useStyles();

  // An editor's header is full of buttons, so there the banner is below it. Elsewhere it covers only the title.
  const top = useSafeAreaInsets().top + (isOnEditor ? SIZES.header : 0);
  useAnnouncement(message);
  useTimeout(onTimeout, DURATION_MS);

  const content = (
    <>
      <View aria-hidden style={styles.thumbnail}>
        {picture}
      </View>
      <Text
        variant="label"
        color="toastText"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.message}
      >
        {message}
      </Text>
    </>
  );
  return (
    <FadeInView
      testID="arrival-banner"
      role="status"
      style={[
        styles.banner,
        { top },
        isOnEditor ? styles.editorBanner : styles.headerBanner,
        !onPress && styles.passiveBanner,
        isOnHome && styles.homeBanner,
      ]}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={styles.pill}>
          {content}
          <Icon name="chevron-forward" size={16} color="toastText" />
        </Touchable>
      ) : (
        <View style={styles.pill}>{content}</View>
      )}
    </FadeInView>
  );
}

type ArrivalBannerProps = { state: Pick<NavigationState, "routes" | "index"> };

/** Announces a note, a reaction or an invitation above the stack's screens. It waits while the user could not see it. */
export function ArrivalBanner({ state }: ArrivalBannerProps): ReactNode {
  const route = state.routes[state.index]!;
  const isVisible = useIsAppUncovered();
  const isHomeFocused = route.name === "Tabs" && (getFocusedRouteNameFromRoute(route) ?? "Home") === "Home";
  const arrival = useArrival({
    isHomeFocused,
    viewedNoteId: route.name === "NoteViewer" ? (route.params as StackRoutes["NoteViewer"]).noteId : undefined,
  });
  const invitation = useCanvasInvitation();
  const navigation = useNavigation();
  const name = useCouple().couple.partner.displayName;
  const placement = { isOnHome: isHomeFocused, isOnEditor: DRAWING_ROUTE_NAMES.includes(route.name) };
  if (!isVisible) return null;
  if (arrival)
    return (
      <BannerPill
        key={arrival.occurredAt}
        {...placement}
        message={arrival.message}
        picture={<NoteImage note={arrival.note} variant="thumbnail" />}
        onPress={
          placement.isOnEditor ? undefined : () => navigation.navigate("NoteViewer", { noteId: arrival.note.id })
        }
        onTimeout={arrival.dismissArrival}
      />
    );
  return (
    invitation.isDue && (
      <BannerPill
        {...placement}
        message={t("together.invitation", { name })}
        picture={<Icon name="people" size={20} color="toastText" />}
        onPress={() => {
          invitation.dismissInvitation();
          navigation.navigate("SharedCanvas");
        }}
        onTimeout={invitation.dismissInvitation}
      />
    )
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { position: "absolute", height: SIZES.header, justifyContent: "center" },
  headerBanner: { left: HEADER_BUTTON_WIDTH, right: HEADER_BUTTON_WIDTH },
  homeBanner: { left: SPACING.md },
  editorBanner: { alignSelf: "center", maxWidth: "80%" },
  passiveBanner: { pointerEvents: "none" },
  pill: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: (SIZES.touchTarget - THUMBNAIL_SIZE) / 2,
    paddingRight: SPACING.md,
    borderRadius: RADII.dialog,
    backgroundColor: colors.toast,
  },
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  message: { flexGrow: 1, flexShrink: 1 },
}));
