import type { ReactNode } from "react";

import { ChangeServerScreen } from "@/app/account/change-server-screen";
import { CreateAccountScreen } from "@/app/account/create-account-screen";
import { ProfileLoadingScreen } from "@/app/account/profile-loading-screen";
import { RecoverAccountScreen } from "@/app/account/recover-account-screen";
import { RecoveryKeyScreen } from "@/app/account/recovery-key-screen";
import { SignInScreen } from "@/app/account/sign-in-screen";
import { WelcomeScreen } from "@/app/account/welcome-screen";
import { EnterCodeScreen } from "@/app/couple/enter-code-screen";
import { PairingScreen } from "@/app/couple/pairing-screen";
import { PaywallScreen } from "@/app/premium/paywall-screen";
import { ErrorScreenBoundary } from "@/components/ui/error-screen";
import { useAccountState } from "@/hooks/account/use-account";
import { useResource } from "@/hooks/sync/use-resource";

import { SLIDE_UP_OPTIONS, Stack, STACK_OPTIONS } from "./stack";

const FADE_OPTIONS = { animation: "fade" } as const;

/** The screens of a user who is signed out or has no partner. */
export function AccountNavigator(): ReactNode {
  const { isSignedIn } = useAccountState();
  const profile = useResource("profile");

  function renderScreens(): ReactNode {
    if (!isSignedIn)
      return (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} options={FADE_OPTIONS} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
          <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
          <Stack.Screen name="RecoverAccount" component={RecoverAccountScreen} />
          <Stack.Screen name="ChangeServer" component={ChangeServerScreen} />
        </>
      );
    // Sign-out closes the couple's scope before it clears the profile; Pairing must not request an invite in between.
    if (!profile || profile.couple)
      return <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} options={FADE_OPTIONS} />;
    return (
      <>
        <Stack.Screen name="Pairing" component={PairingScreen} options={FADE_OPTIONS} />
        <Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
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
