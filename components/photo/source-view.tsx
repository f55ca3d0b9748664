import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorMessage } from "@/components/ui/error-message";
import { CloseButton, Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/use-couple";
import { useServices } from "@/hooks/use-services";
import { reportUnexpectedError } from "@/services/api/errors";
import type { PhotoSource } from "@/services/platform";

import { PhotoIllustration } from "./photo-illustration";
import type { PhotoPicker } from "./use-photo-picker";

const SOURCE_BUTTONS = [
  { source: "camera", label: "Take a photo", icon: "camera" },
  { source: "gallery", label: "Choose from gallery", icon: "images" },
] as const;

const SOURCE_NOUNS: Record<PhotoSource, string> = { camera: "camera", gallery: "photos" };
const FAILURE_MESSAGES: Record<PhotoSource, string> = {
  camera: "The camera didn’t work. Try again, or choose from your gallery.",
  gallery: "That photo couldn’t be opened. Try another one.",
};

type SourceViewProps = { picker: PhotoPicker; backButton?: ReactNode };

/** The choice between camera and gallery. A denied source gives way to an explanation; the other one stays. */
export function SourceView({ picker, backButton }: SourceViewProps): ReactNode {
  const { deniedSources, pendingSource, failedSource, openPicker } = picker;
  const { links } = useServices().platform;
  const { partner } = useCouple().couple;
  const deniedNouns = deniedSources.map((source) => SOURCE_NOUNS[source]).join(" and ");
  return (
    <Screen>
      <Header title="Photo note" left={backButton ?? <CloseButton />} />
      <ScrollContent>
        <View style={styles.summary}>
          {deniedSources.length > 0 ? (
            <EmptyState
              icon="lock-closed"
              title={deniedSources.includes("gallery") ? "Photo access is off" : "Camera access is off"}
              message={`To send a photo note, let Lovesprig use your ${deniedNouns}. Only the photo you send is shared.`}
              action={{ label: "Open settings", onPress: () => links.openSettings().catch(reportUnexpectedError) }}
            />
          ) : (
            <>
              <PhotoIllustration />
              <Text variant="title" align="center">
                Share a moment
              </Text>
              <Text color="textMuted" align="center" style={styles.message}>
                {`Pick a photo, then add a few words and a doodle for ${partner.displayName}.`}
              </Text>
            </>
          )}
        </View>
        {failedSource && <ErrorMessage message={FAILURE_MESSAGES[failedSource]} />}
        {SOURCE_BUTTONS.filter(({ source }) => !deniedSources.includes(source)).map(({ source, ...buttonProps }) => (
          <Button
            key={source}
            {...buttonProps}
            variant={source === "camera" && deniedSources.length === 0 ? "primary" : "secondary"}
            isLoading={pendingSource === source}
            disabled={pendingSource !== null && pendingSource !== source}
            onPress={() => openPicker(source)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm, paddingBottom: SPACING.sm },
  message: { maxWidth: 280, alignSelf: "center" },
});
