import type { Page } from "@playwright/test";

import { expectHome, getHeading, openSetting, openSignIn, submitForm, submitSignIn } from "./support/account";
import { getButton } from "./support/editor";
import { expect, test, TEST_PASSWORD } from "./support/fixtures";

const NEW_PASSWORD = "a brand new password";

async function expectSignInWithNewPasswordOnly(page: Page, username: string) {
  await expect(page.getByText("Your password was changed")).toBeVisible();
  await submitSignIn(page, username, TEST_PASSWORD);
  await expect(page.getByText("Sign-in failed, try again")).toBeVisible();
  await submitSignIn(page, username, NEW_PASSWORD);
  await expectHome(page);
}

test("changing the password signs out the other phone and keeps this one", async ({ server, openPhone }) => {
  const [alex] = await server.createCouple();
  const { page, restartApp } = await openPhone({ account: alex });
  const otherPhone = await openPhone({ account: alex });

  await openSetting(page, "Change password");
  await submitForm(page, { "Current password": "wrong password", "New password": NEW_PASSWORD }, "Save password");
  await expect(page.getByText("That password isn’t right")).toBeVisible();
  await submitForm(page, { "Current password": TEST_PASSWORD }, "Save password");
  await expect(getHeading(page, "Settings")).toBeVisible();

  await expectSignInWithNewPasswordOnly(otherPhone.page, alex.user.username);
  await restartApp();
  await expectHome(page);
});

test("only the newest recovery key resets the password, which signs out the other phone", async ({
  server,
  openPhone,
}) => {
  const [alex] = await server.createCouple();
  const { username } = alex.user;
  const { page: oldPage } = await openPhone({ account: alex });
  await openSetting(oldPage, "New recovery key");
  await submitForm(oldPage, { Password: TEST_PASSWORD }, "Make a new key");
  await getButton(oldPage, "Copy").click();
  await getButton(oldPage, "I’ve saved it").click();
  await expect(getHeading(oldPage, "Settings")).toBeVisible();
  const recoveryKey = await oldPage.evaluate(() => navigator.clipboard.readText());
  expect(recoveryKey).toMatch(/^([A-Z2-9]{4}-){5}[A-Z2-9]{4}$/);

  const { page } = await openPhone();
  await openSignIn(page);
  await getButton(page, "Forgot password").click();
  await submitForm(
    page,
    { "Recovery key": alex.recoveryKey, Username: username, "New password": NEW_PASSWORD },
    "Reset password",
  );
  await expect(page.getByText("That key and username don’t match")).toBeVisible();
  await submitForm(page, { "Recovery key": ` ${recoveryKey.toLowerCase().replaceAll("-", " ")} ` }, "Reset password");
  await expectHome(page);

  await expectSignInWithNewPasswordOnly(oldPage, username);
});
