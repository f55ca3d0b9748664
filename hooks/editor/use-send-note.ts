import type { NoteOptions } from "@lovesprig/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useDraftCapture } from "@/hooks/drawing/use-draft-capture";
import { playHaptic } from "@/hooks/ui/haptics";
import type { NoteEditor } from "@/services/editor/NoteEditor";
import { reportUnexpectedError } from "@/services/errors/errors";

export type SendStatus = "idle" | "sending" | "failed";

/** `sendNote` captures the draft, queues it and, except on the shared canvas, returns to Home. */
export function useSendNote(editor: NoteEditor): {
  status: SendStatus;
  sendNote: (options?: NoteOptions) => Promise<void>;
} {
  const navigation = useNavigation();
  const captureDraft = useDraftCapture(editor);
  const [status, setStatus] = useState<SendStatus>("idle");
  const isSendingRef = useRef(false);

  // A reopened editor would load the draft that this one is about to move to the outbox.
  useEffect(
    () => navigation.addListener("beforeRemove", (event) => isSendingRef.current && event.preventDefault()),
    [navigation],
  );

  async function sendNote(options?: NoteOptions): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    setStatus("sending");

    try {
      const isQueued = await editor.sendNote(captureDraft, options).finally(() => (isSendingRef.current = false));
      if (!isQueued) return setStatus("idle");
      playHaptic("success");
      if (editor.isShared) setStatus("idle");
      else navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }));
    } catch (error) {
      reportUnexpectedError(error);
      playHaptic("warning");
      setStatus("failed");
    }
  }

  return { status, sendNote };
}
