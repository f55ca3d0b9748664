import { test as baseTest, expect } from "@playwright/test";
import { require as requireWithTsx } from "tsx/cjs/api";

import { openPhone, type Phone, type PhoneOptions } from "./phone";
import type { Stack } from "./stack";

export { expect };
export { type Phone, type PhoneOptions, VIEWPORTS } from "./phone";
export type { Stack } from "./stack";
export { TEST_PASSWORD, type TestAccount, type TestMember } from "../../support/api-requests";

type Fixtures = {
  /** Overrides the server's variables: `test.use({ serverEnvironment })`. */
  serverEnvironment: Record<string, string | undefined>;
  /** A real server with its own database and clock. */
  server: Stack;
  openPhone(options?: PhoneOptions): Promise<Phone>;
};

export const test = baseTest.extend<Fixtures>({
  serverEnvironment: [{}, { option: true }],

  server: async ({ serverEnvironment }, provide) => {
    // The server uses `import.meta`, which Playwright's CommonJS loader cannot compile.
    const { startStack }: typeof import("./stack") = requireWithTsx("./stack", __filename);
    const stack = await startStack(serverEnvironment);
    await provide(stack);
    await stack.stop();
  },

  openPhone: async ({ browser, server }, provide, testInfo) => {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = await openPhone(browser, server, options);
      phones.push(phone);
      return phone;
    });
    for (const [index, phone] of phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !phone.page.isClosed())
        await phone.page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      await phone.close();
    }
    const consoleProblems = phones.flatMap((phone) => phone.consoleProblems);
    expect(consoleProblems, "browser console errors and warnings").toEqual([]);
  },
});
