// Converts between the elements of the shared canvas and the note content that the editor works on.
import { createEmptyContent, type ElementContent, type VisibleContent } from "@lovesprig/core";

import { getDefaultInkColor, swapDefaultInk, type Paper } from "@/constants/note-backgrounds";

const ITEM_FIELDS = ["strokes", "texts", "stickers"] as const;
const { description: _description, ...EMPTY_CONTENT } = createEmptyContent("drawing");
/**
 * Names an item's element. Every tool derives an item by spreading the original, which copies a symbol key, so the
 * parts of an erased line still name theirs. JSON omits it.
 */
const ELEMENT_ID = Symbol("elementId");

export type VisibleElement = { id: string; isOwn: boolean; content: ElementContent };
/** New contents by element id; undefined removes the element. */
export type ContentChanges = ReadonlyMap<string, ElementContent | undefined>;

/** A stroke, a text or a sticker. */
type Item = { color?: string; [ELEMENT_ID]?: string };

const shownItemsByContent = new WeakMap<ElementContent, { inkColor: string | undefined; items: Item[] }>();

export function getElementId(item: object): string | undefined {
  return (item as Item)[ELEMENT_ID];
}

/** Returns the index in `items` of the current form of `earlierItem`, or null if it is gone. */
export function findItemIndex(items: readonly object[], earlierItem: object | undefined): number | null {
  const index = earlierItem ? items.findIndex((item) => getElementId(item) === getElementId(earlierItem)) : -1;
  return index === -1 ? null : index;
}

/** Elements store their ink as it looks on plain paper, so a change of paper keeps the ink of both authors legible. */
function getInkColors(paper: Paper): string[] {
  return [EMPTY_CONTENT, paper].map(getDefaultInkColor);
}

function isSameItem(left: object, right: object | undefined): boolean {
  const entries = Object.entries(left);
  return (
    entries.length === Object.keys(right ?? {}).length &&
    entries.every(([key, value]) => (right as Record<string, unknown>)[key] === value)
  );
}

function hasSameItems(left: readonly object[], right: readonly object[]): boolean {
  return left.length === right.length && left.every((item, index) => isSameItem(item, right[index]));
}

function getShownItems({ id, content }: VisibleElement, storedItems: readonly object[], inkColors: string[]): Item[] {
  const cached = shownItemsByContent.get(content);
  if (cached && cached.inkColor === inkColors[1]) return cached.items;
  const items = storedItems.map((item) => swapDefaultInk<Item>({ ...item, [ELEMENT_ID]: id }, inkColors));
  shownItemsByContent.set(content, { inkColor: inkColors[1], items });
  return items;
}

/** The topmost paper applies. Unchanged items and lists of `previousContent` keep their identity. */
export function composeContent(elements: readonly VisibleElement[], previousContent?: VisibleContent): VisibleContent {
  const paper = elements.findLast(({ content }) => content.paper)?.content.paper;
  const inkColors = getInkColors(paper ?? EMPTY_CONTENT);
  const lists = ITEM_FIELDS.map((field) => {
    const items: object[] = elements.flatMap((element) => {
      const storedItems = element.content[field];
      return storedItems ? getShownItems(element, storedItems, inkColors) : [];
    });
    const previousItems = previousContent?.[field];
    const isUnchanged =
      items.length === previousItems?.length && items.every((item, index) => item === previousItems[index]);
    return [field, isUnchanged ? previousItems : items];
  });
  return { ...EMPTY_CONTENT, ...paper, ...Object.fromEntries(lists) };
}

/** Returns the changes to the user's own elements that `edit` makes to `content`, which is composed of `elements`. */
export function listContentChanges(
  elements: readonly VisibleElement[],
  content: VisibleContent,
  edit: Partial<VisibleContent>,
  createId: () => string,
): ContentChanges {
  const changes = new Map<string, ElementContent | undefined>();
  const { backgroundStyle, backgroundColor } = { ...content, ...edit };
  const paper = { backgroundStyle, backgroundColor };
  if (backgroundStyle !== content.backgroundStyle || backgroundColor !== content.backgroundColor)
    changes.set(createId(), { paper });
  const inkColors = getInkColors(paper);

  for (const field of ITEM_FIELDS) {
    const editedItems: readonly object[] | undefined = edit[field];
    if (!editedItems) continue;
    const itemsById = new Map<string | undefined, Item[]>();
    for (const item of editedItems) {
      const id = getElementId(item);
      if (itemsById.has(id)) itemsById.get(id)!.push(item);
      else itemsById.set(id, [item]);
    }
    const getStoredItems = (id?: string): Item[] =>
      (itemsById.get(id) ?? []).map((item) => swapDefaultInk(item, inkColors));

    for (const { id, isOwn, content: elementContent } of elements) {
      const previousItems = elementContent[field];
      if (!isOwn || !previousItems) continue;
      const items = getStoredItems(id);
      if (!hasSameItems(items, previousItems)) changes.set(id, items.length > 0 ? { [field]: items } : undefined);
    }
    // The lines of one gesture share an element.
    const newItems = getStoredItems();
    for (const items of field === "strokes" ? [newItems] : newItems.map((item) => [item]))
      if (items.length > 0) changes.set(createId(), { [field]: items });
  }
  return changes;
}
