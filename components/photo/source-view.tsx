import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorMessage } from "@/components/ui/error-message";
import { CloseButton, Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useDevice } from "@/hooks/device/use-device";
import type { PhotoPicker } from "@/hooks/photo/use-photo-picker";
import { reportUnexpectedError } from "@/services/errors/errors";

import { PhotoIllustration } from "./photo-illustration";

const SOURCE_BUTTONS = [
  { source: "camera", icon: "camera" },
  { source: "gallery", icon: "images" },
] as const;

type SourceViewProps = { picker: PhotoPicker; backButton?: ReactNode };

/** The choice between camera and gallery. A denied source gives way to an explanation; the other one stays. */
export function SourceView({ picker, backButton }: SourceViewProps): ReactNode {
  const { deniedSources, pendingSource, failedSource, openPicker } = picker;
  const { links } = useDevice();
  const { partner } = useCouple().couple;
  const deniedAccess = deniedSources.length > 1 ? "both" : deniedSources[0];
  return (
    <Screen>
      <Header title={t("photo.photoNote")} left={backButton ?? <CloseButton />} />
      <ScrollContent>
        <View style={styles.summary}>
          {deniedAccess ? (
            <EmptyState
              icon="lock-closed"
              title={deniedSources.includes("gallery") ? t("photo.photoAccessIsOff") : t("photo.cameraAccessIsOff")}
              message={t(`photo.accessRequest.${deniedAccess}`)}
              action={{
                label: t("photo.openSettings"),
                onPress: () => links.openSettings().catch(reportUnexpectedError),
              }}
            />
          ) : (
            <>
              <PhotoIllustration />
              <Text variant="title" align="center">
                {t("photo.shareAMoment")}
              </Text>
              <Text color="textMuted" align="center" style={styles.message}>
                {t("photo.sourceMessage", { partnerName: partner.displayName })}
              </Text>
            </>
          )}
        </View>
        {failedSource && <ErrorMessage message={t(`photo.sourceFailure.${failedSource}`)} />}
        {SOURCE_BUTTONS.filter(({ source }) => !deniedSources.includes(source)).map(({ source, icon }) => (
          <Button
            key={source}
            icon={icon}
            label={t(`photo.source.${source}`)}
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
