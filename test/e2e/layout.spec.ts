import { expect, test, VIEWPORTS } from "./support/fixtures";
import { findOverflow, findReachabilityProblems, findSmallTargets } from "./support/layout";
import { runTourSection, type ScreenState, TOUR_SECTIONS } from "./support/tour";
import { MAX_FONT_SCALE, SIZES, TEXT_VARIANTS } from "../../constants/theme";
import { DATES_SECTION } from "./support/tour/garden-sections";
import { SETTINGS_SECTION } from "./support/tour/settings-sections";
import { createLongestTexts } from "./support/tour/texts";

const PHONE_OPTIONS = { viewport: VIEWPORTS.small, fontScale: 2 };
/** The keyboard of a 320×568 iPhone, with its suggestion bar. */
const KEYBOARD_HEIGHT = 253;
const TEXT_CASES = [
  ["Japanese", "初めて二人で京都へ旅行した記念日", TOUR_SECTIONS],
  ["Arabic", "عبد الرحمن بن عبد العزيز الهاشمي ", TOUR_SECTIONS],
  ["one-word", "Wolfeschlegelsteinhausen", [DATES_SECTION, SETTINGS_SECTION]],
] as const;

async function checkWithKeyboard({ name, page, root, mainAction }: ScreenState) {
  const fields = await root.getByRole("textbox").all();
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

for (const [language, phrase, sections] of TEXT_CASES)
  for (const section of sections)
    test(`${section.name}: fits 320×568 with the longest ${language} texts at 200%`, ({ server, openPhone }) => {
      const texts = createLongestTexts(phrase);
      return runTourSection(section, { server, openPhone, phoneOptions: PHONE_OPTIONS, texts, checkState });
    });
