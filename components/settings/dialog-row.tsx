import type { ComponentProps, ReactNode } from "react";

import { DialogTrigger } from "@/components/forms/dialog-trigger";
import { ListRow } from "@/components/ui/list-row";

type DialogRowProps = Omit<ComponentProps<typeof ListRow>, "onPress"> &
  Pick<ComponentProps<typeof DialogTrigger>, "dialog">;

export function DialogRow({ dialog, ...rowProps }: DialogRowProps): ReactNode {
  return (
    <DialogTrigger dialog={dialog}>{(openDialog) => <ListRow {...rowProps} onPress={openDialog} />}</DialogTrigger>
  );
}
