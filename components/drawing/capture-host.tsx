import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { Platform, View } from "react-native";

import { useDevice } from "@/hooks/device/use-device";
import { captureView, getCaptureWidth } from "@/hooks/drawing/capture-view";
import { CaptureNoteContext, type CaptureNote, type CaptureRequest } from "@/hooks/drawing/use-capture-note";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { SerialQueue } from "@/services/async/SerialQueue";
import { CancellationError } from "@/services/errors/errors";
import type { Bytes } from "@/services/platform";

import { NoteSurface } from "./note-surface";

const CAPTURE_TIMEOUT_MS = 30_000;

/** In a browser, view-shot clones the whole document except for elements with this attribute, which is slow. */
const CLONE_EXCLUSION_PROPS = Platform.select({ web: { dataSet: { html2canvasIgnore: true } } });

type CaptureJob = CaptureRequest & { id: number; resolve: (bytes: Bytes) => void; reject: (error: unknown) => void };

let nextJobId = 0;

type CaptureHostProps = { children: ReactNode };

/**
 * Captures a note from a copy that is mounted behind `children` at its output size. The image is therefore as sharp on
 * a small screen as on a large one, and has no round corners or editing controls.
 */
export function CaptureHost({ children }: CaptureHostProps): ReactNode {
  const styles = useStyles();
  const [queue] = useState(() => new SerialQueue());
  const [job, setJob] = useState<CaptureJob | null>(null);
  const captureNote = useCallback<CaptureNote>(
    (request) =>
      queue.runTask(() =>
        new Promise<Bytes>((resolve, reject) => {
          const cancelJob = (): void => reject(new CancellationError("The capture's signal was aborted"));
          if (request.signal?.aborted) return cancelJob();
          request.signal?.addEventListener("abort", cancelJob);
          setJob({ ...request, id: nextJobId++, resolve, reject });
        }).finally(() => setJob(null)),
      ),
    [queue],
  );
  return (
    <CaptureNoteContext value={captureNote}>
      {job && <CaptureStage key={job.id} job={job} />}
      <View {...CLONE_EXCLUSION_PROPS} style={styles.content}>
        {children}
      </View>
    </CaptureNoteContext>
  );
}

type CaptureStageProps = { job: CaptureJob };

function CaptureStage({ job }: CaptureStageProps): ReactNode {
  const { temporaryFiles } = useDevice();
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isPhotoPending, setIsPhotoPending] = useState(job.photoUri !== null);
  const isReady = isLaidOut && !isPhotoPending;

  useEffect(() => {
    const timeoutError = new Error(`The capture did not finish within ${CAPTURE_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => job.reject(timeoutError), CAPTURE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [job]);

  useEffect(() => {
    if (isReady) captureView(viewRef.current, job, temporaryFiles).then(job.resolve, job.reject);
  }, [isReady, job, temporaryFiles]);

  return (
    <View testID="capture-stage" style={useStyles().stage}>
      <NoteSurface
        {...(job.isOverlay ? { overlayRef: viewRef } : { ref: viewRef })}
        isStatic
        content={job.content}
        photoUri={job.photoUri}
        width={getCaptureWidth(job.widthPx)}
        onLayout={() => setIsLaidOut(true)}
        onPhotoDisplay={() => setIsPhotoPending(false)}
        onPhotoError={({ error }) => job.reject(new Error(`The photo to capture failed to load: ${error}`))}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stage: { position: "absolute", inset: 0, overflow: "hidden" },
  content: { flex: 1, backgroundColor: colors.background },
}));
