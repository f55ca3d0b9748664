import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/hooks/services/use-services";

/** Reopens a recovery key that was not confirmed before the app last closed. */
export function useRecoveryKeyPrompt(): void {
  const { session } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    if (session.getValue()?.unconfirmedRecoveryKey) navigation.navigate("RecoveryKey");
  }, [session, navigation]);
}
