import type { PotDesign } from "@lovesprig/core";

import { ApiClient } from "@/services/api/ApiClient";
import { SyncService } from "@/services/sync/SyncService";

export class PlantService {
  constructor(
    private readonly api: ApiClient,
    private readonly sync: Pick<SyncService, "commitWrite">,
  ) {}

  renamePlant(name: string | null): Promise<void> {
    return this.sync.commitWrite(this.api.plant.setPlantName(name), ({ plant }) => ({ plant }));
  }

  setPotDesign(potDesign: PotDesign): Promise<void> {
    return this.sync.commitWrite(this.api.plant.setPotDesign(potDesign), ({ plant }) => ({ plant }));
  }
}
