import type { ReactNode } from "react";

import { CreateAccountScreen } from "@/app/account/create-account-screen";
import { ProfileLoadingScreen } from "@/app/account/profile-loading-screen";
import { RecoverAccountScreen } from "@/app/account/recover-account-screen";
import { RecoveryKeyScreen } from "@/app/account/recovery-key-screen";
import { ChangeServerScreen, ServerSetupScreen } from "@/app/account/server-screens";
import { SignInScreen } from "@/app/account/sign-in-screen";
import { PairingScreen } from "@/app/couple/pairing-screen";
import { PaywallScreen } from "@/app/premium/paywall-screen";
import { ErrorScreenBoundary } from "@/components/ui/error-screen";
import { useAccountState } from "@/hooks/account/use-account";
import { useResource } from "@/hooks/sync/use-resource";

import { SLIDE_UP_OPTIONS, Stack, STACK_OPTIONS } from "./stack";

const FADE_OPTIONS = { animation: "fade" } as const;

/** The screens of a user who is signed out or has no partner. */
export function AccountNavigator(): ReactNode {
  const { isSignedIn, serverUrl, unconfirmedRecoveryKey } = useAccountState();
  const profile = useResource("profile");

  function renderScreens(): ReactNode {
    if (!isSignedIn && !serverUrl) return <Stack.Screen name="ServerSetup" component={ServerSetupScreen} />;
    if (!isSignedIn)
      return (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} options={FADE_OPTIONS} />
          <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
          <Stack.Screen name="RecoverAccount" component={RecoverAccountScreen} />
          <Stack.Screen name="ChangeServer" component={ChangeServerScreen} />
        </>
      );
    if (unconfirmedRecoveryKey)
      return <Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} options={FADE_OPTIONS} />;
    // Sign-out closes the couple's scope before it clears the profile; Pairing must not request an invite in between.
    if (!profile || profile.couple)
      return <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} options={FADE_OPTIONS} />;
    return (
      <>
        <Stack.Screen name="Pairing" component={PairingScreen} options={FADE_OPTIONS} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP_OPTIONS} />
      </>
    );
  }

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={ErrorScreenBoundary}>
      {renderScreens()}
    </Stack.Navigator>
  );
}
