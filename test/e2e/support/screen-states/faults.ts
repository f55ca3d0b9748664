import type { Page } from "@playwright/test";

import type { Phone } from "../phone";

const STORAGE_ERROR_MESSAGE = "Simulated storage failure";

/** Leaves the requests that match `urlPattern` pending. `failRequests` fails them and later ones, until `restoreRequests`. */
export async function suspendRequests(page: Page, urlPattern: RegExp) {
  let failRequests!: () => void;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(urlPattern, (route) => failure.then(() => route.abort()));
  return { failRequests, restoreRequests: () => page.unroute(urlPattern) };
}

/** Makes the phone's file reads (`get`) or writes (`put`) fail until the next restart. */
export async function failFileOperations({ page }: Phone, methodName: "get" | "put"): Promise<void> {
  await page.evaluate(
    ([name, message]) => {
      IDBObjectStore.prototype[name] = () => {
        throw new Error(message);
      };
    },
    [methodName, STORAGE_ERROR_MESSAGE] as const,
  );
}

/** Makes reads of the stored item `failingKey` fail, from the next restart on. */
export async function failItemReads({ page }: Phone, failingKey: string): Promise<void> {
  await page.addInitScript(
    ([expectedKey, message]) => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key === expectedKey) throw new Error(message);
        return getItem.call(this, key);
      };
    },
    [failingKey, STORAGE_ERROR_MESSAGE],
  );
}

/** Removes the app's reports of the failures above from the phone's console problems, and keeps all others. */
export function ignoreStorageErrors({ consoleProblems }: Phone): void {
  const otherProblems = consoleProblems.filter((problem) => !problem.includes(STORAGE_ERROR_MESSAGE));
  consoleProblems.splice(0, Infinity, ...otherProblems);
}
