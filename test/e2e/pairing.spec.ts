import { HOUR_MS } from "@lovesprig/core";

import { createAccount, expectHome, readInviteCode, submitInviteCode } from "./support/account";
import { getButton } from "./support/editor";
import { expect, test } from "./support/fixtures";

test("two new users pair with a shared invitation and both land on Home with a healthy seed", async ({ openPhone }) => {
  const inviter = await openPhone();
  const invitee = await openPhone();
  await createAccount(inviter.page, "Mia");
  await createAccount(invitee.page, "Noah");

  const code = await readInviteCode(inviter.page);
  expect(code).toMatch(/^[A-Z2-9]{6}$/);
  await getButton(inviter.page, "Share").click();
  await expect.poll(inviter.listSharedItems).toEqual([{ text: expect.stringContaining(code) }]);
  await submitInviteCode(invitee.page, (await inviter.listSharedItems())[0]!.text!);

  for (const { page } of [inviter, invitee]) {
    await expect(page.getByText("No notes yet — send the first one")).toBeVisible();
    await expect(page.getByRole("button", { name: /Seed, Healthy, health 100/ })).toBeVisible();
  }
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
