import type { ReactNode } from "react";

import { CreateAccountScreen } from "@/app/create-account-screen";
import { PairingScreen } from "@/app/pairing-screen";
import { PaywallScreen } from "@/app/paywall-screen";
import { ProfileLoadingScreen } from "@/app/profile-loading-screen";
import { RecoverAccountScreen } from "@/app/recover-account-screen";
import { RecoveryKeyScreen } from "@/app/recovery-key-screen";
import { ChangeServerScreen, ServerSetupScreen } from "@/app/server-screens";
import { SignInScreen } from "@/app/sign-in-screen";
import { useResource } from "@/hooks/use-resource";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";

import { SLIDE_UP_OPTIONS, Stack, STACK_OPTIONS } from "./stack";

const FADE_OPTIONS = { animation: "fade" } as const;

/** The screens of a user who is signed out or has no partner. */
export function AccountNavigator(): ReactNode {
  const services = useServices();
  const session = useStore(services.session);
  const serverUrl = useStore(services.serverUrl);
  const profile = useResource("profile");

  function renderScreens(): ReactNode {
    if (!session && !serverUrl) return <Stack.Screen name="ServerSetup" component={ServerSetupScreen} />;
    if (!session)
      return (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} options={FADE_OPTIONS} />
          <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
          <Stack.Screen name="RecoverAccount" component={RecoverAccountScreen} />
          <Stack.Screen name="ChangeServer" component={ChangeServerScreen} />
        </>
      );
    if (session.unconfirmedRecoveryKey)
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

  return <Stack.Navigator screenOptions={STACK_OPTIONS}>{renderScreens()}</Stack.Navigator>;
}
