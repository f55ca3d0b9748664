import { MAX_PLANT_NAME_LENGTH, plantNameSchema } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";

import { Button } from "@/components/ui/button";
import { ButtonPair } from "@/components/ui/button-pair";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { ErrorMessage } from "@/components/ui/error-message";
import { FormField } from "@/components/ui/text-field";
import { usePlantCommands } from "@/hooks/plant/use-plant";
import { createFormResolver } from "@/hooks/ui/form-resolver";
import { getErrorMessage } from "@/services/errors/error-messages";

const formSchema = z.object({ name: plantNameSchema });

type PlantNameDialogProps = { name: string | null; onClose: () => void };

export function PlantNameDialog({ name, onClose }: PlantNameDialogProps): ReactNode {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: createFormResolver(formSchema), defaultValues: { name: name ?? "" } });
  const plant = usePlantCommands();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (newName: string | null) => plant.renamePlant(newName),
  });
  const saveName = (newName: string | null): void => mutate(newName, { onSuccess: onClose });
  const submitForm = handleSubmit((values) => saveName(values.name));
  const cancelEditing = (): void => (isDirty ? setIsConfirmingDiscard(true) : onClose());

  if (isConfirmingDiscard)
    return (
      <Dialog title={t("plant.discardThisNameQuestion")} onClose={() => setIsConfirmingDiscard(false)}>
        <DialogActions>
          <Button label={t("common.discard")} variant="danger" onPress={onClose} />
          <Button label={t("common.keepEditing")} variant="text" onPress={() => setIsConfirmingDiscard(false)} />
        </DialogActions>
      </Dialog>
    );
  return (
    <Dialog
      title={name ? t("plant.renameYourPlant") : t("plant.nameYourPlant")}
      onClose={() => !isPending && cancelEditing()}
    >
      <FormField
        control={control}
        name="name"
        label={t("plant.plantName")}
        lengthLimit={MAX_PLANT_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        readOnly={isPending}
        onSubmitEditing={() => void submitForm()}
      />
      {error && <ErrorMessage message={getErrorMessage(error)} />}
      <ButtonPair
        cancel={{ label: t("common.cancel"), disabled: isPending, onPress: cancelEditing }}
        confirm={{ label: t("common.save"), isLoading: isPending, onPress: submitForm }}
      />
      {name !== null && (
        <DialogActions>
          <Button
            label={t("plant.removeName")}
            variant="dangerText"
            disabled={isPending}
            onPress={() => saveName(null)}
          />
        </DialogActions>
      )}
    </Dialog>
  );
}
