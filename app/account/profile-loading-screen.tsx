import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SignOutButton } from "@/components/account/sign-out-button";
import { WelcomeLayout } from "@/components/forms/welcome-layout";
import { SyncPlaceholder } from "@/components/sync/sync-placeholder";

/** Shown from sign-in until the first profile arrives. */
export function ProfileLoadingScreen(): ReactNode {
  return (
    <WelcomeLayout>
      <View style={styles.placeholder}>
        <SyncPlaceholder />
      </View>
      <SignOutButton />
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({ placeholder: { minHeight: 200 } });
