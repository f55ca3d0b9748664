// Drives one simulated phone. It needs no test runner, so scripts use it too.
import type { Browser, BrowserContextOptions, Page, ViewportSize } from "@playwright/test";

import { collectConsoleProblems } from "./console-problems";
import type { Stack } from "./stack";
import { type DeviceSettings, getPhoneUrl } from "../../../dev/browser/phone-protocol";
import { TEST_PASSWORD } from "../../support/api-requests";

export const VIEWPORTS = { regular: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

/** Phones at least this tall have a notch and a home indicator. */
const MIN_NOTCHED_HEIGHT = 780;

export type PhoneHost = Pick<Stack, "url" | "appOrigin" | "clock" | "clockListeners" | "advanceClock">;

/** `password` defaults to that of the accounts which the stack creates. */
export type PhoneAccount = { user: { username: string; timeZone: string }; password?: string };

export type PhoneOptions = Partial<DeviceSettings> &
  Pick<
    BrowserContextOptions,
    "colorScheme" | "timezoneId" | "reducedMotion" | "deviceScaleFactor" | "locale" | "hasTouch"
  > & { account?: PhoneAccount; viewport?: ViewportSize };

/** A shared text has only `text`; a shared file has the other fields. */
export type SharedItem = { text?: string; fileName?: string; mimeType?: string; bytes?: Buffer };
export type Phone = Awaited<ReturnType<typeof openPhone>>;

async function emulateSafeArea(page: Page, { height }: ViewportSize): Promise<void> {
  const insets = height >= MIN_NOTCHED_HEIGHT ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

async function readPageFile(page: Page, fileUri: string): Promise<Buffer> {
  return Buffer.from(await page.evaluate((uri) => fetch(uri).then((response) => response.bytes()), fileUri));
}

function createPhoneDriver(page: Page, stack: PhoneHost) {
  const getDeviceState = () => page.evaluate(() => window.phoneControls.getState());
  const updateSettings = (changes: Partial<DeviceSettings>) =>
    page.evaluate((value) => window.phoneControls.updateSettings(value), changes);
  return {
    page,
    /** The `openPhone` fixture fails a test that leaves an entry here. */
    consoleProblems: collectConsoleProblems(page, [stack.appOrigin]),
    /** The screen that a closed app leaves. */
    homeScreen: page.getByRole("main", { name: "Home screen" }),
    noteWidget: page.getByTestId("note-widget"),
    dateWidget: page.getByTestId("date-widget"),
    /** One element per visible notification. A click opens it. */
    notificationBanners: page.getByRole("list", { name: "Notification banners" }).getByRole("listitem"),
    getDeviceState,
    updateSettings,
    signIn: ({ user, password = TEST_PASSWORD }: PhoneAccount) =>
      page.evaluate((credentials) => window.phoneControls.signIn(credentials), { username: user.username, password }),
    setAirplaneMode: (isAirplaneMode: boolean) => updateSettings({ isAirplaneMode }),
    closeApp: () => updateSettings({ isAppOpen: false }),
    openApp: () => updateSettings({ isAppOpen: true }),
    /** A cold start: only stored state survives. */
    async restartApp() {
      await page.reload();
      await updateSettings({ isAppOpen: true });
    },
    /** Moves the clocks of the server and of every open phone. */
    advanceClock: stack.advanceClock,
    /** Runs the background sync, as a push or the periodic task does. */
    emitPush: () => page.evaluate(() => window.phoneControls.emitPush()),
    async listSharedItems(): Promise<SharedItem[]> {
      const items: SharedItem[] = [];
      for (const request of (await getDeviceState()).systemRequests) {
        if (request.type === "shareText") items.push({ text: request.text });
        if (request.type !== "shareFile") continue;
        const { uri, fileName, mimeType } = request;
        items.push({ fileName, mimeType, bytes: await readPageFile(page, uri) });
      }
      return items;
    },
    close: () => page.context().close(),
  };
}

/** Opens a phone with its own storage. With `account`, it resolves once the first sync and its effects are complete. */
export async function openPhone(browser: Browser, stack: PhoneHost, options: PhoneOptions = {}) {
  const {
    account,
    viewport = VIEWPORTS.regular,
    colorScheme = "light",
    reducedMotion = "reduce",
    timezoneId = account?.user.timeZone ?? "UTC",
    locale = "en-US",
    deviceScaleFactor,
    hasTouch,
    isAirplaneMode = false,
    isAppOpen = true,
    ...settings
  } = options;
  const context = await browser.newContext({
    viewport,
    colorScheme,
    reducedMotion,
    timezoneId,
    locale,
    deviceScaleFactor,
    hasTouch,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const page = await context.newPage();
  const phone = createPhoneDriver(page, stack);
  try {
    await emulateSafeArea(page, viewport);
    await page.goto(getPhoneUrl(stack.appOrigin, stack.url));
    await phone.updateSettings({ clockOffsetMs: stack.clock.offsetMs, ...settings });
    if (account) await phone.signIn(account);
    await phone.updateSettings({ isAirplaneMode, isAppOpen });
  } catch (cause) {
    await phone.close();
    throw new Error(["The phone did not start", ...phone.consoleProblems].join("\n"), { cause });
  }

  const setClockOffset = (clockOffsetMs: number) => phone.updateSettings({ clockOffsetMs });
  stack.clockListeners.add(setClockOffset);
  page.on("close", () => stack.clockListeners.delete(setClockOffset));
  return phone;
}
