import { plantSchema, type Plant, type PotDesign } from "@lovesprig/core";
import * as z from "zod";

import type { HttpClient } from "./HttpClient";

const plantResponseSchema = z.object({ plant: plantSchema });

export class PlantApi {
  constructor(private readonly http: HttpClient) {}

  getPlant(): Promise<{ plant: Plant }> {
    return this.http.fetchJson(plantResponseSchema, "GET", "/plant");
  }

  setPlantName(name: string | null): Promise<{ plant: Plant }> {
    return this.http.fetchJson(plantResponseSchema, "PUT", "/plant", { json: { name } });
  }

  setPotDesign(potDesign: PotDesign): Promise<{ plant: Plant }> {
    return this.http.fetchJson(plantResponseSchema, "PUT", "/plant", { json: { potDesign }, apiLevel: 2 });
  }
}
