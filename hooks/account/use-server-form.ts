import { createRuleCheck } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import * as z from "zod";

import { useServices } from "@/hooks/services/use-services";
import { useRequestForm, type RequestForm } from "@/hooks/ui/use-request-form";

const formSchema = z.object({ address: z.string().trim().check(createRuleCheck("addressRequired", Boolean)) });

class ServerAddressError extends Error {}

export function useServerForm(): RequestForm<z.infer<typeof formSchema>> {
  const { account, serverUrl } = useServices();
  return useRequestForm({
    schema: formSchema,
    defaultValues: { address: serverUrl.getValue() ?? "" },
    sendRequest: async ({ address }) => {
      const result = await account.changeServer(address);
      if (result !== "changed") throw new ServerAddressError(t(`account.serverProblem.${result}`));
    },
    describeFailure: (error) => error instanceof ServerAddressError && { fieldName: "address", message: error.message },
  });
}
