import { Dimensions, type TextProps } from "react-native";

import type { ReadableStore } from "@/services/async/Store";

/** The elements that react-native-web renders for `Text`, nested `Text` and `TextInput`. */
const TEXT_SELECTOR = "[dir=auto], [dir=auto] span";
const SCALED_ATTRIBUTE = "data-font-scaled";
const SCALED_RULE = `[${SCALED_ATTRIBUTE}] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}`;

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

/** react-native-web leaves both scaling props out of the DOM, so they are read from React's tree. */
function getMaxFontScale(element: Element): number {
  let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"))?.[1];
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleTexts(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) element.removeAttribute(SCALED_ATTRIBUTE);
  if (fontScale === 1) return;
  // All sizes are read before any is written, because nested text inherits them.
  const texts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.setProperty("--font-size", `calc(${fontSize} * ${scale})`);
    element.style.setProperty("--line-height", lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${scale})`);
    element.setAttribute(SCALED_ATTRIBUTE, "");
  }
}

/** Applies a system font scale as a phone does: to `useWindowDimensions`, and to each text up to its own limit. */
export function emulateFontScale(fontScaleStore: ReadableStore<number>): void {
  const reportFontScale = (): void => void (Dimensions.get("window").fontScale = fontScaleStore.getValue());
  // This listener precedes those of the app, which therefore receive the changed dimensions.
  Dimensions.addEventListener("change", reportFontScale);
  document.head.append(Object.assign(document.createElement("style"), { textContent: SCALED_RULE }));

  const observer = new MutationObserver((records) => {
    if (!records.some(({ type, target }) => type === "childList" || (target as Element).matches(TEXT_SELECTOR))) return;
    scaleTexts(fontScaleStore.getValue());
    observer.takeRecords();
  });

  function applyFontScale(): void {
    observer.disconnect();
    visualViewport?.dispatchEvent(new Event("resize"));
    scaleTexts(fontScaleStore.getValue());
    if (fontScaleStore.getValue() !== 1)
      observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ["class", "style"] });
  }

  fontScaleStore.subscribe(applyFontScale);
  applyFontScale();
}
