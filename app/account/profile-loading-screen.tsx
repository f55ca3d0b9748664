import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SignOutButton } from "@/components/account/sign-out-button";
import { AccountLayout } from "@/components/forms/account-layout";
import { SyncPlaceholder } from "@/components/sync/sync-placeholder";
import { Logo } from "@/components/ui/logo";

/** Shown from sign-in until the first profile arrives. */
export function ProfileLoadingScreen(): ReactNode {
  return (
    <AccountLayout
      artwork={<Logo size={96} />}
      compactArtwork={<Logo size={52} />}
      title={t("common.appName")}
      message={t("forms.tagline")}
      isMessageHandwritten
    >
      <View style={styles.placeholder}>
        <SyncPlaceholder />
      </View>
      <SignOutButton />
    </AccountLayout>
  );
}

const styles = StyleSheet.create({ placeholder: { minHeight: 200 } });
