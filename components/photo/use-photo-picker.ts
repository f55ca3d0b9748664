import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices } from "@/hooks/use-services";
import { type PickedPhoto, pickPhoto } from "@/services/photo/pick-photo";
import { type MeasuredPhoto, measurePhoto } from "@/services/photo/process-photo";
import type { PhotoSource } from "@/services/platform";
import { deleteTemporaryFile } from "@/services/temporary-files";

const PHOTO_SOURCES: PhotoSource[] = ["camera", "gallery"];

export type PhotoPicker = {
  /** The photo to crop. Its file is deleted when it is cleared or replaced, and on unmount. */
  photo: MeasuredPhoto | null;
  /** True when `photo` may come from the camera, which does not save it to the gallery. */
  isOnlyCopy: boolean;
  deniedSources: PhotoSource[];
  pendingSource: PhotoSource | null;
  failedSource: PhotoSource | null;
  openPicker: (source: PhotoSource) => void;
  clearPhoto: () => void;
};

type PickRequest = { source: PhotoSource; recoveredPhoto?: PickedPhoto };

/** `recoveredPhoto` is treated as if it had just been picked. */
export function usePhotoPicker(recoveredPhoto?: PickedPhoto): PhotoPicker {
  const { photoPermissions, temporaryFiles, lifecycle } = useServices().platform;
  const [photo, setPhoto] = useState<MeasuredPhoto | null>(null);

  const { data: denials, refetch } = useQuery({
    queryKey: ["photoAccessDenials"],
    queryFn: () => Promise.all(PHOTO_SOURCES.map((source) => photoPermissions.isAccessDenied(source))),
  });
  // The user may return from the system settings.
  useEffect(() => lifecycle.subscribe(() => void refetch()), [lifecycle, refetch]);

  const { mutate, variables, isPending, isError } = useMutation({
    mutationFn: async (request: PickRequest) => {
      const hasAccess = request.recoveredPhoto !== undefined || (await photoPermissions.requestAccess(request.source));
      void refetch();
      const pickedPhoto = hasAccess && (request.recoveredPhoto ?? (await pickPhoto(request.source)));
      if (!pickedPhoto) return;
      try {
        setPhoto(await measurePhoto(pickedPhoto));
      } catch (error) {
        await deleteTemporaryFile(temporaryFiles, pickedPhoto.uri);
        throw error;
      }
    },
  });

  useEffect(() => recoveredPhoto && mutate({ source: "gallery", recoveredPhoto }), [mutate, recoveredPhoto]);
  useEffect(() => () => void (photo && deleteTemporaryFile(temporaryFiles, photo.uri)), [photo, temporaryFiles]);

  return {
    photo,
    isOnlyCopy: variables?.source === "camera" || variables?.recoveredPhoto !== undefined,
    deniedSources: PHOTO_SOURCES.filter((_, index) => denials?.[index]),
    pendingSource: isPending ? variables.source : null,
    failedSource: isError ? variables.source : null,
    openPicker: (source) => mutate({ source }),
    clearPhoto: () => setPhoto(null),
  };
}
