import { t } from "@lovesprig/locales";
import { useEffect, useState, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";

import { AccountLayout } from "@/components/forms/account-layout";
import { Button } from "@/components/ui/button";
import { Logo } from "@/components/ui/logo";
import { useOverlayRegistration } from "@/hooks/device/use-is-screen-visible";
import { useActiveLocale } from "@/hooks/language/use-language";
import { AppLockContext } from "@/hooks/privacy/lock-context";
import { useAppLock } from "@/hooks/privacy/use-app-lock";

type LockScreenProps = { onUnlock: () => unknown };

function LockScreen({ onUnlock }: LockScreenProps): ReactNode {
  useOverlayRegistration();
  // The system's language can change while this screen is mounted.
  useActiveLocale();
  useEffect(() => Keyboard.dismiss(), []);
  // Android's back button would otherwise navigate the covered screens.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return (
    <View style={StyleSheet.absoluteFill}>
      <AccountLayout
        artwork={<Logo size={96} />}
        compactArtwork={<Logo size={72} />}
        title={t("privacy.lockedTitle")}
        message={t("privacy.lockedMessage")}
        isMessageHandwritten
      >
        <Button label={t("privacy.unlock")} icon="lock-open" style={styles.button} onPress={onUnlock} />
      </AccountLayout>
    </View>
  );
}

type LockBoundaryProps = { children: ReactNode };

/** Mounts `children` at the first unlock. After that, locking only covers them, so that no input is lost. */
export function LockBoundary({ children }: LockBoundaryProps): ReactNode {
  const { isLocked, unlockApp } = useAppLock();
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) setHasUnlocked(true);
  return (
    <AppLockContext value={isLocked}>
      <View aria-hidden={isLocked} collapsable={false} style={styles.content}>
        {hasUnlocked && children}
      </View>
      {isLocked && <LockScreen onUnlock={unlockApp} />}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, button: { alignSelf: "center", minWidth: 200 } });
