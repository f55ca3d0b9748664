import { type ComponentType, type ReactNode, useState } from "react";

import type { AccountDialogProps } from "./destructive-dialog";

type DialogTriggerProps = {
  dialog: ComponentType<AccountDialogProps>;
  /** Renders the control that opens `dialog`. */
  children: (openDialog: () => void) => ReactNode;
};

export function DialogTrigger({ dialog: DialogComponent, children }: DialogTriggerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen && <DialogComponent onClose={() => setIsOpen(false)} />}
    </>
  );
}
