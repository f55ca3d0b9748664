import type { Language, Locale } from "@lovesprig/locales";

import { useServices } from "@/hooks/services/use-services";
import { useShowError } from "@/hooks/ui/use-show-error";
import { useStore } from "@/hooks/ui/use-store";

export function useActiveLocale(): Locale {
  return useStore(useServices().language.activeLocale);
}

/** Null stands for the system's language. */
export function useChosenLanguage(): [Language | null, (language: Language | null) => void] {
  const { language, preferences } = useServices();
  const showError = useShowError();
  return [useStore(preferences).language, (choice) => void language.chooseLanguage(choice).catch(showError)];
}
