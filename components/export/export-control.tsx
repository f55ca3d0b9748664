import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import type { ArchiveExportControls } from "@/hooks/export/use-archive-export";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { getErrorMessage } from "@/services/errors/error-messages";
import { formatByteCount } from "@/services/formatting/format-bytes";

type ExportControlProps = ArchiveExportControls & Pick<ButtonProps, "label" | "variant">;

/** A button that starts the export, replaced by its progress while it runs. */
export function ExportControl({ state, shareArchive, cancelDownload, ...buttonProps }: ExportControlProps): ReactNode {
  const styles = useStyles();
  if (state.phase === "idle" || state.phase === "failed")
    return (
      <View style={styles.start}>
        {state.phase === "failed" && <ErrorMessage message={getErrorMessage(state.error)} />}
        <Button {...buttonProps} icon="download" onPress={shareArchive} />
      </View>
    );
  const isReady = state.phase === "ready";
  return (
    <View style={styles.progress}>
      {isReady ? <Icon name="checkmark-circle" color="success" /> : <Spinner />}
      <View style={styles.labels}>
        <Text variant="label" role="status" aria-live="polite">
          {isReady ? t("export.exportReady") : t("export.downloading")}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatByteCount(state.receivedByteCount)}
        </Text>
      </View>
      <Button
        label={isReady ? t("common.share") : t("export.stop")}
        variant="text"
        isCompact
        onPress={isReady ? shareArchive : cancelDownload}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  start: { gap: SPACING.md },
  progress: {
    minHeight: SIZES.button,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceTint,
  },
  labels: { flexGrow: 1, paddingVertical: SPACING.sm },
}));
