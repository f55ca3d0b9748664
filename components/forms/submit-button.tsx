import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import type { FormSubmission } from "@/hooks/ui/use-request-form";

type SubmitButtonProps = { form: FormSubmission; label: string };

/** Also shows a failure that belongs to no field. */
export function SubmitButton({ form, label }: SubmitButtonProps): ReactNode {
  return (
    <>
      {form.errorMessage !== undefined && <ErrorMessage message={form.errorMessage} />}
      <Button label={label} isLoading={form.isPending} onPress={form.submitForm} />
    </>
  );
}
