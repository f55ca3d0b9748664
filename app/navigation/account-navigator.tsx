import type { ReactNode } from "react";

import { PairingScreen } from "@/app/pairing-screen";
import { ProfileLoadingScreen } from "@/app/profile-loading-screen";
import { SignInScreen } from "@/app/sign-in-screen";
import { useResource } from "@/hooks/use-resource";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";

import { Stack, STACK_OPTIONS } from "./stack";

/** The screens of a user who is signed out or has no partner. */
export function AccountNavigator(): ReactNode {
  const session = useStore(useServices().session);
  const profile = useResource("profile");

  function renderScreens(): ReactNode {
    if (!session) return <Stack.Screen name="SignIn" component={SignInScreen} />;
    if (!profile) return <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />;
    return <Stack.Screen name="Pairing" component={PairingScreen} />;
  }

  return <Stack.Navigator screenOptions={STACK_OPTIONS}>{renderScreens()}</Stack.Navigator>;
}
