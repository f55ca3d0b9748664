import { healthSchema } from "@lovesprig/core";

import { AccountApi } from "./AccountApi";
import { CanvasApi } from "./CanvasApi";
import { CoupleApi } from "./CoupleApi";
import { HttpClient } from "./HttpClient";
import { MediaApi } from "./MediaApi";
import { MilestonesApi } from "./MilestonesApi";
import { NotesApi } from "./NotesApi";
import { PlantApi } from "./PlantApi";
import { PremiumApi } from "./PremiumApi";
import { ScheduleApi } from "./ScheduleApi";

/** One method per route, grouped by feature. Each resolves to the parsed response body. */
export class ApiClient extends HttpClient {
  readonly account = new AccountApi(this);
  readonly couple = new CoupleApi(this);
  readonly media = new MediaApi(this);
  readonly notes = new NotesApi(this);
  readonly schedule = new ScheduleApi(this);
  readonly canvas = new CanvasApi(this);
  readonly plant = new PlantApi(this);
  readonly milestones = new MilestonesApi(this);
  readonly premium = new PremiumApi(this);

  /** Resolves to whether a healthy Lovesprig server answers. Never rejects. */
  checkHealth(): Promise<boolean> {
    return this.fetchJson(healthSchema, "GET", "/health").then(
      () => true,
      () => false,
    );
  }
}
