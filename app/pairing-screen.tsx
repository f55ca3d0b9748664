import { zodResolver } from "@hookform/resolvers/zod";
import { pairSchema } from "@lovesprig/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/error-message";
import { Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/services/api/error-messages";

export function PairingScreen(): ReactNode {
  const { account, api } = useServices();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(pairSchema), defaultValues: { code: "" } });
  const invite = useQuery({ queryKey: ["invite"], queryFn: () => api.createInvite() });
  const join = useMutation({ mutationFn: (code: string) => account.joinCouple(code) });
  return (
    <Screen>
      <Header title="Pair with your partner" />
      <ScrollContent>
        <Text variant="numeral" align="center">
          {invite.data?.invite.code}
        </Text>
        <FormField control={control} name="code" label="Partner’s code" autoCapitalize="characters" />
        {join.isError && <ErrorMessage message={getErrorMessage(join.error)} />}
        <Button label="Join" isLoading={join.isPending} onPress={handleSubmit(({ code }) => join.mutate(code))} />
      </ScrollContent>
    </Screen>
  );
}
