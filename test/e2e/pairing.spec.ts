import { HOUR_MS } from "@lovesprig/core";
import type { Page } from "@playwright/test";

import { expectHome, readInviteCode, submitInviteCode } from "./support/account";
import { drawStroke, getButton, openCanvas, pressSend } from "./support/editor";
import { expect, test, TEST_PASSWORD } from "./support/fixtures";
import { expectImageLoaded, getPartnerNote } from "./support/notes";

const MAX_TAP_COUNT = 12;

/** Types only into the field that has the focus, so that each change of field is a counted tap. */
async function submitAccount(page: Page, displayName: string) {
  await expect(page.getByRole("textbox", { name: "Your name" })).toBeFocused();
  await page.keyboard.type(displayName);
  await page.getByRole("textbox", { name: "Password" }).click();
  await page.keyboard.insertText(TEST_PASSWORD);
  await getButton(page, "Create account").click();
}

test("two new users pair by link, get a healthy seed, and deliver a note within 12 taps", async ({
  server,
  openPhone,
  page: browserPage,
}) => {
  const [inviter, invitee] = [await openPhone(), await openPhone()];
  // The invitee's build has no default server.
  await invitee.page.goto(server.appOrigin);
  let tapCount = 0;
  async function countTaps(page: Page) {
    await page.exposeFunction("recordTap", () => (tapCount += 1));
    await page.evaluate("addEventListener('pointerdown', () => recordTap(), true)");
  }
  for (const { page } of [inviter, invitee]) await countTaps(page);

  await getButton(inviter.page, "Get started").click();
  await submitAccount(inviter.page, "Mia");
  await getButton(inviter.page, "Share").click();
  await expect.poll(inviter.listSharedItems).toHaveLength(1);
  const link = (await inviter.listSharedItems())[0]!.text!.split(" ").at(-1)!;
  expect(link).toMatch(/\/join#[A-Z2-9]{6}$/);

  // The tap on the link, in a messenger or in the camera.
  tapCount += 1;
  await browserPage.goto(link);
  await countTaps(browserPage);
  const appLink = browserPage.getByRole("link", { name: "Open Lovesprig" });
  await appLink.evaluate((element) => element.addEventListener("click", (event) => event.preventDefault()));
  await appLink.click();
  await invitee.page.evaluate((url) => window.phoneControls.openLink(url!), await appLink.getAttribute("href"));
  await expect(invitee.page.getByText(server.url, { exact: true })).toBeVisible();
  await getButton(invitee.page, "Accept invitation").click();
  await submitAccount(invitee.page, "Noah");

  for (const { page } of [inviter, invitee]) {
    await expect(page.getByText("No notes yet — send the first one")).toBeVisible();
    await expect(page.getByRole("button", { name: /Seed, Healthy, health 100/ })).toBeVisible();
  }
  await openCanvas(inviter.page);
  await drawStroke(inviter.page);
  await pressSend(inviter.page);
  await expectImageLoaded(getPartnerNote(invitee.page));
  test.info().annotations.push({ type: "taps, with the stroke", description: String(tapCount) });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test("an unknown code and the user's own are refused, and a loosely typed one pairs", async ({ server, openPhone }) => {
  await server.callApi(await server.createAccount(), "POST", "/invites");
  await server.runSql("UPDATE invites SET code = 'KOI7AB'");
  const { page } = await openPhone({ account: await server.createAccount() });

  await submitInviteCode(page, "KOI7AC");
  await expect(page.getByRole("alert")).toContainText("Code not found");
  await submitInviteCode(page, await readInviteCode(page));
  await expect(page.getByRole("alert")).toContainText("You cannot pair with yourself");
  await submitInviteCode(page, " k01-7ab ");
  await expectHome(page);
});

test("a code that is 25 hours old has expired, and its replacement pairs", async ({ server, openPhone }) => {
  const inviter = await openPhone({ account: await server.createAccount() });
  const invitee = await openPhone({ account: await server.createAccount() });
  const expiredCode = await readInviteCode(inviter.page);
  await server.advanceClock(25 * HOUR_MS);

  await submitInviteCode(invitee.page, expiredCode);
  await expect(invitee.page.getByRole("alert")).toContainText("Code expired");
  await expect.poll(() => readInviteCode(inviter.page)).not.toBe(expiredCode);
  await submitInviteCode(invitee.page, await readInviteCode(inviter.page));
  await expectHome(inviter.page);
});
