import { expect, test, VIEWPORTS } from "./support/fixtures";
import { findOverflow, findReachabilityProblems, findSmallTargets } from "./support/layout";
import { visitStateGroup, type ScreenState, STATE_GROUPS } from "./support/screen-states";
import { MAX_FONT_SCALE, SIZES, TEXT_VARIANTS } from "../../constants/theme";
import { DATES_STATES } from "./support/screen-states/dates-states";
import { SETTINGS_STATES } from "./support/screen-states/settings-states";
import { createLongestTexts } from "./support/screen-states/texts";

const PHONE_OPTIONS = { viewport: VIEWPORTS.small, fontScale: 2 };
/** The keyboard of a 320×568 iPhone, with its suggestion bar. */
const KEYBOARD_HEIGHT = 253;
/** Each case is the language of the interface, then a description and a sample of what users typed. */
const TEXT_CASES = [
  ["ja", "Japanese", "初めて二人で京都へ旅行した記念日", STATE_GROUPS],
  ["de", "Arabic", "عبد الرحمن بن عبد العزيز الهاشمي ", STATE_GROUPS],
  ["en", "one-word", "Wolfeschlegelsteinhausen", [DATES_STATES, SETTINGS_STATES]],
] as const;

async function checkWithKeyboard({ name, page, root, mainAction }: ScreenState) {
  // The stand-in for the date picker is an input, but a phone's picker opens no keyboard.
  const fields = await root.getByRole("textbox").and(page.locator(":not([type=date], [type=time])")).all();
  if (fields.length === 0) return;
  await page.setViewportSize({ ...VIEWPORTS.small, height: VIEWPORTS.small.height - KEYBOARD_HEIGHT });
  for (const control of [...fields, ...(await root.getByRole("alert").all()), mainAction])
    await expect.soft
      .poll(() => control.evaluate(findReachabilityProblems), `"${name}" with the keyboard open`)
      .toEqual([]);
  await page.setViewportSize(VIEWPORTS.small);
}

async function checkState(state: ScreenState) {
  const { name, root, mainAction } = state;
  const listProblems = async () => [
    ...(await root.evaluate(findOverflow)),
    ...(await root.evaluate(findSmallTargets, SIZES.touchTarget)),
    ...(await mainAction.evaluate(findReachabilityProblems)),
  ];
  await expect.soft.poll(listProblems, `layout of "${name}"`).toEqual([]);
  await checkWithKeyboard(state);
}

test("the simulated font scale enlarges each text up to its limit, and reaches layout code", async ({
  server,
  openPhone,
}) => {
  const [alex] = await server.createCouple();
  const { page } = await openPhone({ ...PHONE_OPTIONS, account: alex });
  await expect(page.getByRole("tab").getByText("Garden")).toHaveCSS("font-size", "12px");
  await page.getByRole("button", { name: "Settings" }).click();
  const { heading, bodyBold } = TEXT_VARIANTS;
  const titleSize = `${(heading.fontSize * MAX_FONT_SCALE.compact).toFixed(1)}px`;
  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS("font-size", titleSize);
  await expect(page.getByText("Username")).toHaveCSS("font-size", `${2 * bodyBold.fontSize}px`);
  await expect(page.getByText("Username")).toHaveCSS("line-height", `${2 * bodyBold.lineHeight}px`);
  // At this scale a row omits its icon, which leaves the title and the chevron.
  await expect(page.getByRole("button", { name: "Unpair" }).locator("> *")).toHaveCount(2);
});

for (const [language, description, phrase, groups] of TEXT_CASES)
  for (const group of groups)
    test(`${group.name}: fits 320×568 in ${language} with the longest ${description} texts at 200%`, ({
      server,
      openPhone,
    }) => {
      const texts = createLongestTexts(phrase);
      return visitStateGroup(group, { server, openPhone, phoneOptions: PHONE_OPTIONS, language, texts, checkState });
    });
