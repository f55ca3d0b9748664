import type { MilestoneFields, StoredPlant } from "@lovesprig/core";
import type { Locator, Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import type { Stack } from "./stack";

type Account = Parameters<Stack["callApi"]>[0];

/** Overwrites stored fields of the plant of the stack's only couple. */
export async function updatePlant(server: Stack, fields: Partial<StoredPlant>): Promise<void> {
  await server.runSql("UPDATE couples SET plant = plant || $1", [fields]);
}

export async function createMilestone(
  server: Stack,
  account: Account,
  fields: Omit<MilestoneFields, "remindYearly"> & Partial<MilestoneFields>,
): Promise<void> {
  await server.callApi(account, "POST", "/milestones", { id: randomUUID(), remindYearly: false, ...fields });
}

/** The card or row of a milestone, on Dates or on Home. */
export function getMilestone(page: Page, title: string): Locator {
  return page.getByRole("button", { name: `${title}, ` });
}
