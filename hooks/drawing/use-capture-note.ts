import type { VisibleContent } from "@lovesprig/core";
import { createContext } from "react";

import { useRequiredContext } from "@/hooks/ui/use-required-context";
import type { Bytes } from "@/services/platform";

import type { CaptureOutput } from "./capture-view";

export type CaptureRequest = CaptureOutput & {
  content: VisibleContent;
  photoUri: string | null;
  /** Leaves out the paper and the photo, so that the background is transparent. */
  isOverlay?: boolean;
  /** Makes the capture reject with `CancellationError`. */
  signal?: AbortSignal;
};
export type CaptureNote = (request: CaptureRequest) => Promise<Bytes>;

export const CaptureNoteContext = createContext<CaptureNote | null>(null);

export function useCaptureNote(): CaptureNote {
  return useRequiredContext(CaptureNoteContext, "CaptureNoteContext");
}
