import type { StoredPlant } from "@lovesprig/core";

import { queryRows, type Transaction } from "../../db";

/** Selects a couple's `StoredPlant`, which is stored in three columns. */
export const PLANT_COLUMN =
  "plant || jsonb_build_object('streakHistory', streak_history, 'potDesign', pot_design) AS plant";

/** Returns the assignments that store the `StoredPlant` in `parameter`, such as `$2`. */
export function formatPlantAssignments(parameter: string): string {
  return `plant = ${parameter}::jsonb - 'streakHistory' - 'potDesign',
    streak_history = ${parameter}::jsonb -> 'streakHistory',
    pot_design = coalesce(${parameter}::jsonb ->> 'potDesign', pot_design)`;
}

/** `transaction` must hold the couple's row lock. */
export async function storePlant(transaction: Transaction, coupleId: string, plant: StoredPlant): Promise<void> {
  await queryRows(transaction, `UPDATE couples SET ${formatPlantAssignments("$2")} WHERE id = $1`, [coupleId, plant]);
}
