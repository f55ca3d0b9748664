import { expect, type Locator, type Page } from "@playwright/test";

import { getButton } from "./editor";
import { TEST_PASSWORD } from "../../support/api-requests";

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole("heading", { name, exact: true });
}

export function getDialogButton(page: Page, name: string): Locator {
  return page.getByRole("dialog").getByRole("button", { name, exact: true });
}

/** Fills the fields by label, then presses the button named `submitLabel`. */
export async function submitForm(page: Page, textByLabel: Record<string, string>, submitLabel: string): Promise<void> {
  for (const [name, text] of Object.entries(textByLabel))
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  await getButton(page, submitLabel).click();
}

/** Starts on Welcome or on the sign-in form. */
export async function openSignIn(page: Page): Promise<void> {
  await expect(async () => {
    if (await getButton(page, "Get started").isVisible()) await getButton(page, "Sign in").click();
    await expect(getHeading(page, "Welcome back")).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
}

export async function submitSignIn(page: Page, username: string, password: string): Promise<void> {
  await openSignIn(page);
  await submitForm(page, { Username: username, Password: password }, "Sign in");
}

/** Starts on Welcome, and moves through the form with the return key only. */
export async function createAccount(page: Page, displayName: string): Promise<void> {
  await getButton(page, "Get started").click();
  for (const [name, text] of Object.entries({
    "Your name": displayName,
    Username: "",
    Password: TEST_PASSWORD,
  })) {
    await expect(page.getByRole("textbox", { name })).toBeFocused();
    await page.keyboard.insertText(text);
    await page.keyboard.press("Enter");
  }
  await expectPairing(page);
}

export function submitInviteCode(page: Page, code: string): Promise<void> {
  return submitForm(page, { "Partner’s code": code }, "Join");
}

export async function readInviteCode(page: Page): Promise<string> {
  return (await page.getByRole("img", { name: /^Your code/ }).textContent())!;
}

/** Starts on Settings. */
export async function pressRow(page: Page, title: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
}

/** Starts on Home. */
export async function openSetting(page: Page, title: string): Promise<void> {
  await getButton(page, "Settings").click();
  await pressRow(page, title);
}

export async function expectHome(page: Page): Promise<void> {
  await expect(getButton(page, "Draw")).toBeVisible();
}

export async function expectPairing(page: Page): Promise<void> {
  await expect(getHeading(page, "Pair with your partner")).toBeVisible();
}
