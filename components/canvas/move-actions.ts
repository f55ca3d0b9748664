/** Accessibility actions that replace dragging, each with its unit vector. */
const MOVES = [
  { name: "moveUp", label: "Move up", x: 0, y: -1 },
  { name: "moveDown", label: "Move down", x: 0, y: 1 },
  { name: "moveLeft", label: "Move left", x: -1, y: 0 },
  { name: "moveRight", label: "Move right", x: 1, y: 0 },
];

export const MOVE_ACTIONS = MOVES.map(({ name, label }) => ({ name, label }));

/** Returns null when `actionName` is not one of `MOVE_ACTIONS`. */
export function getMoveTranslation(actionName: string, distance: number): { x: number; y: number } | null {
  const move = MOVES.find(({ name }) => name === actionName);
  return move ? { x: move.x * distance, y: move.y * distance } : null;
}
