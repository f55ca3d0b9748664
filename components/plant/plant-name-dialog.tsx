import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_PLANT_NAME_LENGTH, plantNameSchema } from "@lovesprig/core";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/dialog";
import { FormField } from "@/components/ui/text-field";
import { useSyncedMutation } from "@/hooks/use-synced-mutation";
import { getErrorMessage } from "@/services/api/error-messages";

const formSchema = z.object({ name: plantNameSchema });

type PlantNameDialogProps = { name: string | null; onClose: () => void };

export function PlantNameDialog({ name, onClose }: PlantNameDialogProps): ReactNode {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: name ?? "" } });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { mutate, isPending, error } = useSyncedMutation(["plant"], (api, newName: string | null) =>
    api.setPlantName(newName),
  );
  const saveName = (newName: string | null): void => mutate(newName, { onSuccess: onClose });
  const submitForm = handleSubmit((values) => saveName(values.name));

  if (isConfirmingDiscard)
    return (
      <ConfirmDialog
        title="Discard this name?"
        isDestructive
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  return (
    <ConfirmDialog
      title={name ? "Rename your plant" : "Name your plant"}
      confirmLabel="Save"
      isPending={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={submitForm}
      onClose={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}
    >
      <FormField
        control={control}
        name="name"
        label="Plant name"
        lengthLimit={MAX_PLANT_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        readOnly={isPending}
        onSubmitEditing={() => void submitForm()}
      />
      {name !== null && (
        <Button
          label="Remove name"
          variant="dangerText"
          isCompact
          disabled={isPending}
          onPress={() => saveName(null)}
        />
      )}
    </ConfirmDialog>
  );
}
