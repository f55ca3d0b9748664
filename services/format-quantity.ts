/** `unit` is a singular noun with a regular plural. */
export function formatQuantity(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? "" : "s"}`;
}
