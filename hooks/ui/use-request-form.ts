import { useMutation } from "@tanstack/react-query";
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormSetValue,
} from "react-hook-form";
import type { TextInputProps } from "react-native";
import type { ZodType } from "zod";

import { getErrorMessage } from "@/services/errors/error-messages";

import { createFormResolver } from "./form-resolver";
import { playHaptic } from "./haptics";

/** Without `fieldName`, the message is shown above the submit button. */
export type FormFailure<Values extends FieldValues> = { message: string; fieldName?: FieldPath<Values> };

type RequestFormOptions<Values extends FieldValues> = {
  schema: ZodType<Values, Values>;
  /** The order of the keys is the order in which the return key moves through the fields. */
  defaultValues: NoInfer<DefaultValues<Values>>;
  sendRequest: (values: Values) => Promise<unknown>;
  /** Overrides parts of the default failure, which has the standard message of `error` and no field. */
  describeFailure?: (error: Error) => Partial<FormFailure<NoInfer<Values>>> | false;
};

export type FormSubmission = {
  submitForm: () => Promise<void>;
  isDirty: boolean;
  isPending: boolean;
  isSuccess: boolean;
  errorMessage: string | undefined;
};

type FieldProps<Values extends FieldValues, Name> = { control: Control<Values, unknown, Values>; name: Name } & Pick<
  TextInputProps,
  "returnKeyType" | "submitBehavior" | "onSubmitEditing"
>;

export type RequestForm<Values extends FieldValues> = FormSubmission & {
  getValues: () => Values;
  setValue: UseFormSetValue<Values>;
  getFieldProps: <Name extends FieldPath<Values>>(name: Name) => FieldProps<Values, Name>;
};

/** A validated form whose submission is one request. A failure keeps the entered values. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
  describeFailure,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const { control, formState, getValues, handleSubmit, setError, setFocus, setValue } = useForm<
    Values,
    unknown,
    Values
  >({
    resolver: createFormResolver(schema),
    defaultValues,
  });
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (values: Values) => sendRequest(values),
    onError: (error) => {
      const { message, fieldName } = { message: getErrorMessage(error), ...describeFailure?.(error) };
      setError(fieldName ?? "root", { message }, { shouldFocus: true });
      playHaptic("warning");
    },
  });
  const submitValues = handleSubmit(
    (values) => void (isPending || mutate(values)),
    () => playHaptic("warning"),
  );
  const submitForm = (): Promise<void> => submitValues();
  const fieldNames = Object.keys(defaultValues) as FieldPath<Values>[];
  return {
    submitForm,
    getValues,
    setValue,
    isDirty: formState.isDirty,
    isPending,
    isSuccess,
    errorMessage: formState.errors.root?.message,
    getFieldProps: (name) => {
      const nextName = fieldNames[fieldNames.indexOf(name) + 1];
      return nextName
        ? { control, name, returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: () => setFocus(nextName) }
        : { control, name, returnKeyType: "go", onSubmitEditing: () => void submitForm() };
    },
  };
}
