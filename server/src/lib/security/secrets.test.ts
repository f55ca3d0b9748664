import { hash } from "@node-rs/argon2";
import { expect, it } from "vitest";

import { hashPassword, verifyPassword } from "./secrets";

it.each([
  ["it's ours", "it’s ours"],
  ['say "hi"--twice', "say “hi”—twice"],
])("treats %s and %s alike, also in a hash of version 1.0.0", async (...forms) => {
  for (const [storedForm, typedForm] of [forms, forms.toReversed()]) {
    expect(await verifyPassword(await hashPassword(storedForm), typedForm)).toBe(true);
    expect(await verifyPassword(await hash(storedForm), typedForm)).toBe(true);
    expect(await verifyPassword(await hashPassword(storedForm), `${typedForm}!`)).toBe(false);
  }
});

it("accepts a hash of version 1.0.0 with full-width characters as it was typed", async () => {
  expect(await verifyPassword(await hash("ｐａｓｓ１２３４"), "ｐａｓｓ１２３４")).toBe(true);
});
