import { getActiveLocale, resolveLocale, setActiveLocale, type Language } from "@lovesprig/locales";

import { Store, type Unsubscribe } from "@/services/async/Store";
import type { ServiceContext } from "@/services/context/service-context";

/** Keeps the locale of `t` and of the formatters equal to the user's choice, or else to the system's language. */
export class LanguageService {
  readonly activeLocale = new Store(getActiveLocale());
  private readonly unsubscribers: Unsubscribe[];

  constructor(private readonly context: Pick<ServiceContext, "platform" | "preferences">) {
    this.updateLocale();
    this.unsubscribers = [context.preferences, context.platform.lifecycle].map((source) =>
      source.subscribe(() => this.updateLocale()),
    );
  }

  /** With null, the app follows the system. */
  chooseLanguage(language: Language | null): Promise<void> {
    return this.context.preferences.updateFields({ language });
  }

  /** Also the first device effect, since Android can change its language while the app runs in the background. */
  updateLocale(): void {
    const { platform, preferences } = this.context;
    setActiveLocale(resolveLocale(platform.getPreferredLocales(), preferences.getValue().language));
    this.activeLocale.setValue(getActiveLocale());
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
  }
}
