import { findViolations } from "./support/axe";
import { collectConsoleProblems } from "./support/console-problems";
import { expect, test, TEST_PASSWORD, VIEWPORTS } from "./support/fixtures";

const OPERATOR_NAME = "<i>Ash</i> & Co";
const INSTALL_URL = "https://store.example/app?id=1&from=link";

test.use({
  viewport: VIEWPORTS.small,
  serverEnvironment: {
    LOVESPRIG_OPERATOR_NAME: OPERATOR_NAME,
    LOVESPRIG_OPERATOR_CONTACT: "hello@notes.example",
    LOVESPRIG_ANDROID_INSTALL_URL: INSTALL_URL,
    // Two failed attempts reach the limit.
    LOVESPRIG_RATE_LIMIT_MULTIPLIER: "0.2",
  },
});

test("each page fits a small phone, passes axe in both schemes, and uses only its own origin", async ({
  server,
  page,
}) => {
  const consoleProblems = collectConsoleProblems(page, [server.url]);
  const origins = new Set<string>();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  for (const path of ["privacy", "terms", "support", "delete-account", "join#koi7ab"]) {
    await page.goto(`${server.url}/${path}`);
    await expect(page.getByText(`This server is run by ${OPERATOR_NAME}`)).toBeVisible();
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(VIEWPORTS.small.width);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      expect(await findViolations(page), path).toEqual([]);
    }
  }
  await expect(page.getByText("KOI7AB")).toBeVisible();
  await expect(page.getByRole("link", { name: /^Get it for/ })).toHaveAttribute("href", INSTALL_URL);
  await page.goto(`${server.url}/join#<b>KOI</b>`);
  await expect(page.getByText("This link is missing its code")).toBeVisible();
  await expect(page.getByRole("link", { name: "Open Lovesprig" })).toBeHidden();
  expect([...origins]).toEqual([server.url]);
  expect(consoleProblems).toEqual([]);
});

test("the deletion page needs the password, gives the wait of the rate limit, and deletes", async ({
  server,
  page,
}) => {
  const { user } = await server.createAccount();
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel("Username").fill(user.username);
  await page.getByRole("checkbox").check();
  const deleteButton = page.getByRole("button", { name: "Delete account" });
  for (const [password, expectedMessage] of [
    ["wrong", "don’t match an account"],
    ["also wrong", "don’t match an account"],
    [TEST_PASSWORD, "Try again in 15 minutes"],
  ] as const) {
    await page.getByLabel("Password").fill(password);
    await deleteButton.click();
    await expect(page.getByRole("alert")).toContainText(expectedMessage);
  }
  expect(await server.runSql("SELECT FROM users")).toHaveLength(1);

  await server.runSql("DELETE FROM rate_limits");
  await deleteButton.click();
  await expect(page.getByRole("heading", { name: "Your account was deleted" })).toBeVisible();
  expect(await server.runSql("SELECT FROM users")).toEqual([]);
});
