import { SECOND_MS } from "@lovesprig/core";
import { useEffect, useState } from "react";
import { type ModalProps, Platform } from "react-native";

import { Store } from "@/services/async/Store";

import { useStore } from "./use-store";

/** A modal that unmounts during its dismissal reports none. */
const DISMISSAL_TIMEOUT_MS = SECOND_MS;

type ModalHandle = { isHidden: Store<boolean>; onDismiss?: () => void };

const presentedModals = new Set<ModalHandle>();

/** Returns the props with which a `Modal` shows while `isVisible`, except during `runWithoutModals`. */
export function useModalPresentation(isVisible: boolean): Pick<ModalProps, "visible" | "onShow" | "onDismiss"> {
  const [modal] = useState<ModalHandle>(() => ({ isHidden: new Store(false) }));
  useEffect(() => () => void presentedModals.delete(modal), [modal]);
  return {
    visible: !useStore(modal.isHidden) && isVisible,
    onShow: () => presentedModals.add(modal),
    onDismiss: () => {
      presentedModals.delete(modal);
      modal.onDismiss?.();
    },
  };
}

function hideModal(modal: ModalHandle): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, DISMISSAL_TIMEOUT_MS);
    modal.onDismiss = () => {
      clearTimeout(timer);
      resolve();
    };
    modal.isHidden.setValue(true);
  });
}

/**
 * On iOS, hides the presented modals until `openSystemSheet` settles. Closing a modal under a system sheet, as a link
 * or the app lock can, dismisses only the sheet and leaves an empty modal that blocks every touch.
 */
export async function runWithoutModals(openSystemSheet: () => Promise<void>): Promise<void> {
  const modals = Platform.OS === "ios" ? [...presentedModals] : [];
  try {
    await Promise.all(modals.map(hideModal));
    await openSystemSheet();
  } finally {
    for (const { isHidden } of modals) isHidden.setValue(false);
  }
}
