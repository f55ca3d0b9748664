import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { DialogTrigger } from "@/components/forms/dialog-trigger";
import { Button } from "@/components/ui/button";

import { SignOutDialog } from "./sign-out-dialog";

export function SignOutButton(): ReactNode {
  return (
    <DialogTrigger dialog={SignOutDialog}>
      {(openDialog) => <Button label={t("account.signOut")} variant="text" isCompact onPress={openDialog} />}
    </DialogTrigger>
  );
}
