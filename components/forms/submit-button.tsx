import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import type { FormSubmission } from "@/hooks/ui/use-request-form";

type SubmitButtonProps = { form: FormSubmission; label: string } & Pick<ButtonProps, "variant">;

/** Also shows a failure that belongs to no field. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactNode {
  return (
    <>
      {form.errorMessage !== undefined && <ErrorMessage message={form.errorMessage} />}
      <Button {...buttonProps} isLoading={form.isPending} onPress={form.submitForm} />
    </>
  );
}
