import { Linking } from "react-native";

import { openAppUrl, tapNotification } from "@/test/fakes/native";

import { links } from "./links";
import { createNotifications } from "./notifications";

const APP_URL = "lovesprig://dates";

async function tapReminder() {
  await createNotifications().showNotification({
    identifier: "1",
    channel: "dates",
    title: "",
    body: "",
    url: APP_URL,
  });
  tapNotification("1");
}

it("opens a web page through the system", async () => {
  await links.openWebPage("https://notes.example/terms");
  expect(Linking.openURL).toHaveBeenCalledWith("https://notes.example/terms");
});

/** Returns the URLs that one mounted app receives while `runWhileMounted` runs. */
async function collectUrls(runWhileMounted?: () => unknown) {
  const urls: string[] = [];
  const unsubscribe = links.subscribe((url) => urls.push(url));
  await runWhileMounted?.();
  jest.runOnlyPendingTimers();
  unsubscribe();
  return urls;
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  ["widget", () => openAppUrl(APP_URL)],
  ["notification", tapReminder],
])("a %s tap", (_source, performTap) => {
  it("that launched the app is delivered once, and not again when the activity is recreated", async () => {
    await performTap();
    expect(await collectUrls()).toEqual([APP_URL]);
    expect(await collectUrls()).toEqual([]);
  });

  it("is delivered each time while the app is open, and not again later", async () => {
    const urls = await collectUrls(async () => {
      await performTap();
      await performTap();
    });
    expect(urls).toEqual([APP_URL, APP_URL]);
    expect(await collectUrls()).toEqual([]);
  });

  it("is delivered when it starts a new activity in a running runtime", async () => {
    await collectUrls(performTap);
    await performTap();
    expect(await collectUrls()).toEqual([APP_URL]);
  });

  it("is not lost to a subscription that ends at once", async () => {
    await performTap();
    links.subscribe(() => {})();
    expect(await collectUrls()).toEqual([APP_URL]);
  });
});

it("opens the system settings", async () => {
  await links.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
