import { zodResolver } from "@hookform/resolvers/zod";
import { FIXED_ERROR_MESSAGES, type SignInRequest, signInSchema } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { FormField } from "@/components/ui/text-field";
import { useServices } from "@/hooks/use-services";

export function SignInScreen(): ReactNode {
  const { account } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { username: "", password: "" },
  });
  const signIn = useMutation({ mutationFn: (request: SignInRequest) => account.signIn(request) });
  return (
    <Screen>
      <Header title="Lovesprig" />
      <ScrollContent>
        <FormField control={control} name="username" label="Username" autoCapitalize="none" />
        <FormField control={control} name="password" label="Password" secureTextEntry />
        {signIn.isError && <ErrorMessage message={FIXED_ERROR_MESSAGES.SIGN_IN_FAILED} />}
        <Button
          label="Sign in"
          isLoading={signIn.isPending}
          onPress={handleSubmit((request) => signIn.mutate(request))}
        />
      </ScrollContent>
    </Screen>
  );
}
