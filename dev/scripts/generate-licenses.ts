// Regenerates the list that Settings shows: npx tsx dev/scripts/generate-licenses.ts
import { writeFileSync } from "node:fs";

import { collectLicenses, LICENSES_PATH } from "./licenses";

writeFileSync(LICENSES_PATH, `${JSON.stringify(collectLicenses(), null, 2)}\n`);
