import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { reportUnexpectedError } from "@/services/errors/errors";
import { takePendingPhoto } from "@/services/photo/pick-photo";

/** Continues a photo note when Android restarted the app while the camera or the gallery was open. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  useEffect(() => {
    takePendingPhoto().then(
      (recoveredPhoto) => recoveredPhoto && navigation.navigate("Photo", { recoveredPhoto }),
      reportUnexpectedError,
    );
  }, [navigation]);
}
