import type { Locator } from "@playwright/test";

import type { SampleTexts } from "./texts";
import type { StackRoutes, TabRoutes } from "../../../../hooks/navigation/routes";
import type { Phone, PhoneOptions, Stack, TestMember } from "../fixtures";

export type StateContext = {
  server: Stack;
  texts: SampleTexts;
  /** A new couple. `user` is the one whom the group signs in. */
  user: TestMember;
  partner: TestMember;
  /** A group opens one phone. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Waits for `mainAction`, a locator or a button's name, and for `expectedContent`, then runs the spec's checks. */
  inspectState(name: string, mainAction: string | Locator, expectedContent?: string | RegExp | Locator): Promise<void>;
};

export type StateGroup = {
  name: string;
  /** The routes on which the group inspects a state. Running the group verifies this list. */
  routeNames: (keyof StackRoutes | keyof TabRoutes)[];
  visitStates(context: StateContext): Promise<void>;
};
