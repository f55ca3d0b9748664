import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";

import { DialogTrigger } from "./dialog-trigger";
import { SignOutDialog } from "./sign-out-dialog";

export function SignOutButton(): ReactNode {
  return (
    <DialogTrigger dialog={SignOutDialog}>
      {(openDialog) => <Button label="Sign out" variant="text" isCompact onPress={openDialog} />}
    </DialogTrigger>
  );
}
