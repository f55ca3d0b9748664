import type { Locator } from "@playwright/test";

import type { TourTexts } from "./texts";
import type { StackRoutes, TabRoutes } from "../../../../app/navigation/routes";
import type { Phone, PhoneOptions, Stack, TestMember } from "../fixtures";

export type TourContext = {
  server: Stack;
  texts: TourTexts;
  /** A new couple. `user` is the one whom the section signs in. */
  user: TestMember;
  partner: TestMember;
  /** A section opens one phone. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Waits for `mainAction`, a locator or a button's name, and for `expectedContent`, then runs the spec's checks. */
  inspectState(name: string, mainAction: string | Locator, expectedContent?: string | RegExp | Locator): Promise<void>;
};

export type TourSection = {
  name: string;
  /** The routes on which the section inspects a state. Running the section verifies this list. */
  routeNames: (keyof StackRoutes | keyof TabRoutes)[];
  visitStates(context: TourContext): Promise<void>;
};
