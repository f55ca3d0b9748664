import { FREE_HISTORY_DAYS } from "@lovesprig/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon, IconCircle } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/constants/theme";
import type { OlderNotes } from "@/hooks/use-older-notes";

type PremiumBannerProps = { lockedNoteCount: number };

function PremiumBanner({ lockedNoteCount }: PremiumBannerProps): ReactNode {
  const navigation = useNavigation();
  const subject = lockedNoteCount === 1 ? "1 older note is" : `${lockedNoteCount.toLocaleString()} older notes are`;
  return (
    <Card onPress={() => navigation.navigate("Paywall")} style={styles.banner}>
      <IconCircle name="sparkles" size={SIZES.touchTarget} />
      <View style={styles.bannerLabels}>
        <Text variant="label" color="primary">
          Premium
        </Text>
        <Text variant="bodyBold">{`${subject} kept safe`}</Text>
        <Text variant="caption" color="textMuted">{`Look back beyond ${FREE_HISTORY_DAYS} days, together.`}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

type HistoryFooterProps = OlderNotes & PremiumBannerProps;

export function HistoryFooter({ hasOlderNotes, error, retryLoading, lockedNoteCount }: HistoryFooterProps): ReactNode {
  if (hasOlderNotes && !error) return <Spinner label="Loading older notes" style={styles.paging} />;
  return (
    <>
      {hasOlderNotes && (
        <View style={styles.paging}>
          <Text color="textMuted" align="center">
            Older notes can’t be loaded right now
          </Text>
          <Button label="Try again" variant="text" isCompact onPress={retryLoading} />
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
