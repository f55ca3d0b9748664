import { z } from "zod";

import type { ServerChangeResult } from "@/services/account/AccountService";

import { type RequestForm, useRequestForm } from "./use-request-form";
import { useServices } from "./use-services";

const MESSAGE_BY_RESULT: Record<Exclude<ServerChangeResult, "changed">, string> = {
  invalid: "That doesn’t look like a server address",
  insecure: "Use an address that starts with https://",
  unreachable: "No Lovesprig server answered there. Check the address and your connection.",
};

const formSchema = z.object({ address: z.string().trim().min(1, "Enter your server’s address") });

class ServerAddressError extends Error {}

export function useServerForm(): RequestForm<z.infer<typeof formSchema>> {
  const { account, serverUrl } = useServices();
  return useRequestForm({
    schema: formSchema,
    defaultValues: { address: serverUrl.getValue() ?? "" },
    sendRequest: async ({ address }) => {
      const result = await account.changeServer(address);
      if (result !== "changed") throw new ServerAddressError(MESSAGE_BY_RESULT[result]);
    },
    describeFailure: (error) => error instanceof ServerAddressError && { fieldName: "address", message: error.message },
  });
}
