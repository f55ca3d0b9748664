import { LANGUAGES, resolveLocale, setActiveLocale } from "@lovesprig/locales";

import { createLayout, listElements, WIDGET_STATES } from "@/test/support/widget-cases";

import { estimateTextWidth } from "./design-parts";
import { getWidgetDefinition, WIDGET_KINDS } from "./widget-definitions";

const { extreme: _extreme, ...STATES } = WIDGET_STATES;

test.each(LANGUAGES)("the estimated width of every text in %s fits its label", (language) => {
  setActiveLocale(resolveLocale([language]));
  const labels = WIDGET_KINDS.flatMap((kind) =>
    // The inline family ends with the user's own text, which it may cut.
    getWidgetDefinition(kind)
      .families.filter((family) => family !== "accessoryInline")
      .flatMap((family) =>
        Object.values(STATES).flatMap((state) => listElements(createLayout(kind, state, { family }), "label")),
      ),
  );
  const truncatedTexts = labels.flatMap(({ spans, gap, frame, maxLines, capsule }) => {
    const widths = spans.map((span) => ("text" in span ? estimateTextWidth(span.text, span.size) : span.size));
    const width = widths.reduce((sum, spanWidth) => sum + gap + spanWidth, 2 * (capsule?.padding ?? 0) - gap);
    return width > frame.width * maxLines ? spans.flatMap((span) => ("text" in span ? span.text : [])) : [];
  });
  expect(truncatedTexts).toEqual([]);
});
