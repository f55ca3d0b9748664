import { useQuery } from "@tanstack/react-query";

import { useChosenLanguage } from "@/hooks/language/use-language";
import { useServices } from "@/hooks/services/use-services";
import { useResource } from "@/hooks/sync/use-resource";
import { useShowError } from "@/hooks/ui/use-show-error";

import { useAccountState } from "./use-account";

/** Returns a function that opens a page of the server, or null for a server of API level 1, which has none. */
export function useOpenWebPage(): ((name: "privacy" | "terms" | "support") => void) | null {
  const { account, platform } = useServices();
  const { serverUrl } = useAccountState();
  const showError = useShowError();
  const [chosenLanguage] = useChosenLanguage();
  const profile = useResource("profile");
  const { data: fetchedLevel } = useQuery({
    queryKey: ["apiLevel", serverUrl],
    queryFn: () => account.fetchApiLevel(serverUrl),
    enabled: !profile,
    gcTime: 0,
  });
  if ((profile?.apiLevel ?? fetchedLevel) === 1) return null;
  const query = chosenLanguage ? `?lang=${chosenLanguage}` : "";
  return (name) => void platform.links.openWebPage(`${serverUrl}/${name}${query}`).catch(showError);
}
