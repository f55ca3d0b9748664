import { FREE_HISTORY_DAYS } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon, IconCircle } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/constants/theme";
import type { OlderNotes } from "@/hooks/notes/use-older-notes";

type PremiumBannerProps = { lockedNoteCount: number };

function PremiumBanner({ lockedNoteCount }: PremiumBannerProps): ReactNode {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate("Paywall")} style={styles.banner}>
      <IconCircle name="sparkles" size={SIZES.touchTarget} />
      <View style={styles.bannerLabels}>
        <Text variant="label" color="primary">
          {t("premium.premium")}
        </Text>
        <Text variant="bodyBold">{t("history.lockedNotes", { count: lockedNoteCount })}</Text>
        <Text variant="caption" color="textMuted">
          {t("history.premiumDetail", { dayCount: FREE_HISTORY_DAYS })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

type HistoryFooterProps = OlderNotes & PremiumBannerProps;

export function HistoryFooter({ hasOlderNotes, error, retryLoading, lockedNoteCount }: HistoryFooterProps): ReactNode {
  if (hasOlderNotes && !error) return <Spinner label={t("history.loadingOlderNotes")} style={styles.paging} />;
  return (
    <>
      {hasOlderNotes && (
        <View style={styles.paging}>
          <Text color="textMuted" align="center">
            {t("history.pagingFailure")}
          </Text>
          <Button label={t("common.tryAgain")} variant="text" isCompact onPress={retryLoading} />
        </View>
      )}
      {lockedNoteCount > 0 && <PremiumBanner lockedNoteCount={lockedNoteCount} />}
    </>
  );
}

const styles = StyleSheet.create({
  paging: { paddingVertical: SPACING.lg },
  banner: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginTop: SPACING.md },
  bannerLabels: { flex: 1 },
});
