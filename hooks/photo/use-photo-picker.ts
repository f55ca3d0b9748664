import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useServices } from "@/hooks/services/use-services";
import type { PendingCrop } from "@/services/drafts/DraftStore";
import { reportUnexpectedError } from "@/services/errors/errors";
import { pickPhoto, type PickedPhoto } from "@/services/photo/pick-photo";
import { measurePhoto } from "@/services/photo/process-photo";
import type { PhotoSource } from "@/services/platform";
import { consumeTemporaryFile } from "@/services/storage/temporary-files";

const PHOTO_SOURCES: PhotoSource[] = ["camera", "gallery"];

export type PhotoPicker = {
  /** The photo to crop, which is stored until it is cleared. Undefined while that is being read. */
  photo: (PendingCrop & { uri: string }) | null | undefined;
  deniedSources: PhotoSource[];
  pendingSource: PhotoSource | null;
  failedSource: PhotoSource | null;
  openPicker: (source: PhotoSource) => void;
  clearPhoto: () => Promise<void>;
};

type PickRequest = { source: PhotoSource; recoveredPhoto?: PickedPhoto };

/** `recoveredPhoto` is treated as if it had just been picked. */
export function usePhotoPicker(recoveredPhoto?: PickedPhoto): PhotoPicker {
  const { appLock, platform } = useServices();
  const { photoPermissions, temporaryFiles, lifecycle } = platform;
  const { drafts } = useCoupleScope();
  const pendingCrop = useQuery({ queryKey: ["pendingCrop"], queryFn: () => drafts.loadPendingCrop(), gcTime: 0 });

  const { data: denials, refetch } = useQuery({
    queryKey: ["photoAccessDenials"],
    queryFn: () => Promise.all(PHOTO_SOURCES.map((source) => photoPermissions.isAccessDenied(source))),
  });
  // The user may return from the system settings.
  useEffect(() => lifecycle.subscribe(() => void refetch()), [lifecycle, refetch]);

  const { mutate, variables, isPending, isError } = useMutation({
    mutationFn: async (request: PickRequest) => {
      const hasAccess =
        request.recoveredPhoto !== undefined ||
        (await appLock.runWithSystemScreen(() => photoPermissions.requestAccess(request.source)));
      void refetch();
      const pickedPhoto =
        hasAccess && (request.recoveredPhoto ?? (await appLock.runWithSystemScreen(() => pickPhoto(request.source))));
      if (!pickedPhoto) return;
      await consumeTemporaryFile(temporaryFiles, pickedPhoto.uri, async () => {
        const { uri, ...fields } = await measurePhoto(pickedPhoto);
        // The camera does not save to the gallery, and the source of a recovered photo is unknown.
        const isOnlyCopy = request.source === "camera" || request.recoveredPhoto !== undefined;
        const fileExtension = /\.(\w{3,4})$/.exec(uri)?.[1] ?? "jpg";
        await drafts.savePendingCrop(await temporaryFiles.readBytes(uri), fileExtension, { ...fields, isOnlyCopy });
      });
      await pendingCrop.refetch();
    },
  });

  useEffect(() => recoveredPhoto && mutate({ source: "gallery", recoveredPhoto }), [mutate, recoveredPhoto]);

  return {
    photo: pendingCrop.isError ? null : pendingCrop.data,
    deniedSources: PHOTO_SOURCES.filter((_, index) => denials?.[index]),
    pendingSource: isPending ? variables.source : null,
    failedSource: isError ? variables.source : null,
    openPicker: (source) => mutate({ source }),
    clearPhoto: async () => {
      await drafts.deletePendingCrop().catch(reportUnexpectedError);
      await pendingCrop.refetch();
    },
  };
}
