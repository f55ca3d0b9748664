import { usernameSchema } from "@lovesprig/core";
import * as z from "zod";

import { parseConfig } from "./config";
import { createPool } from "./db";
import { systemClock } from "./lib/context";
import { grantPremium } from "./lib/premium/billing";

const MAX_DAY_COUNT = 36_500;
const USAGE = `Usage: grant-premium <username> <days>
Sets the user's grant to end <days> from now (at most ${MAX_DAY_COUNT}). 0 ends it at once. A purchase is unaffected.`;

const dayCountSchema = z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(MAX_DAY_COUNT));
const { data: parsedArguments } = z.tuple([usernameSchema, dayCountSchema]).safeParse(process.argv.slice(2));
if (!parsedArguments) {
  console.error(USAGE);
  process.exit(2);
}

try {
  const [username, dayCount] = parsedArguments;
  const pool = createPool(parseConfig(process.env).databaseUrl);
  const premiumUntil = await grantPremium({ pool, clock: systemClock }, username, dayCount).finally(() => pool.end());
  console.log(premiumUntil ? `${username} has premium until ${premiumUntil}` : `${username} has no premium`);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
