import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";

import type { Services } from "@/services/create-services";

import { ServicesContext } from "./use-services";

type ServicesProviderProps = { services: Services; children: ReactNode };

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
