import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_PLANT_NAME_LENGTH, plantNameSchema } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { ButtonPair } from "@/components/ui/button-pair";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { ErrorMessage } from "@/components/ui/error-message";
import { FormField } from "@/components/ui/text-field";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/services/api/error-messages";

const formSchema = z.object({ name: plantNameSchema });

type PlantNameDialogProps = { name: string | null; onClose: () => void };

export function PlantNameDialog({ name, onClose }: PlantNameDialogProps): ReactNode {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: name ?? "" } });
  const { plant } = useServices();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (newName: string | null) => plant.renamePlant(newName),
  });
  const saveName = (newName: string | null): void => mutate(newName, { onSuccess: onClose });
  const submitForm = handleSubmit((values) => saveName(values.name));
  const cancelEditing = (): void => (isDirty ? setIsConfirmingDiscard(true) : onClose());

  if (isConfirmingDiscard)
    return (
      <Dialog title="Discard this name?" onClose={() => setIsConfirmingDiscard(false)}>
        <DialogActions>
          <Button label="Discard" variant="danger" onPress={onClose} />
          <Button label="Keep editing" variant="text" onPress={() => setIsConfirmingDiscard(false)} />
        </DialogActions>
      </Dialog>
    );
  return (
    <Dialog title={name ? "Rename your plant" : "Name your plant"} onClose={() => !isPending && cancelEditing()}>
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
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      <ButtonPair
        cancel={{ label: "Cancel", disabled: isPending, onPress: cancelEditing }}
        confirm={{ label: "Save", isLoading: isPending, onPress: submitForm }}
      />
      {name !== null && (
        <DialogActions>
          <Button label="Remove name" variant="dangerText" disabled={isPending} onPress={() => saveName(null)} />
        </DialogActions>
      )}
    </Dialog>
  );
}
