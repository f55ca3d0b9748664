import { createContext } from "react";

import { useRequiredContext } from "@/hooks/ui/use-required-context";
import type { Services } from "@/services/create-services";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
