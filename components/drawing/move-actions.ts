import { t } from "@lovesprig/locales";

/** Accessibility actions that replace dragging, each with its unit vector. */
const MOVES = [
  { name: "moveUp", x: 0, y: -1 },
  { name: "moveDown", x: 0, y: 1 },
  { name: "moveLeft", x: -1, y: 0 },
  { name: "moveRight", x: 1, y: 0 },
] as const;

export function listMoveActions(): { name: string; label: string }[] {
  return MOVES.map(({ name }) => ({ name, label: t(`editor.${name}`) }));
}

/** Returns null when `actionName` is not one of `listMoveActions`. */
export function getMoveTranslation(actionName: string, distance: number): { x: number; y: number } | null {
  const move = MOVES.find(({ name }) => name === actionName);
  return move ? { x: move.x * distance, y: move.y * distance } : null;
}
