import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, it } from "vitest";

import { ApiClient } from "@/services/api/ApiClient";

it("has a contract test for every method of the API client", () => {
  const source = readdirSync(import.meta.dirname)
    .map((fileName) => readFileSync(path.join(import.meta.dirname, fileName), "utf8"))
    .join("");
  const methodNames = Object.entries(new ApiClient({}))
    .filter(([, value]) => value.constructor.name.endsWith("Api"))
    .flatMap(([groupName, group]) =>
      Object.getOwnPropertyNames(Object.getPrototypeOf(group))
        .filter((name) => name !== "constructor")
        .map((name) => `${groupName}.${name}`),
    );
  expect(methodNames).toContain("notes.createNote");
  expect(methodNames.filter((name) => !source.includes(`.${name}(`))).toEqual([]);
});
