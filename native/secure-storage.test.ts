import { MemoryStorage } from "@/test/fakes/memory-storage";
import { keychainItems, secureStore } from "@/test/fakes/native";

import { createSecureStorage } from "./secure-storage";

it("stores an item that a locked phone can read and that no backup restores elsewhere", async () => {
  const setValue = jest.spyOn(secureStore, "setValueWithKeyAsync");
  const storage = createSecureStorage(new MemoryStorage());
  await storage.setItem("session", "token");

  expect(setValue.mock.lastCall?.[2]).toEqual({ keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  expect(await storage.getItem("session")).toBe("token");
  await storage.removeItem("session");
  expect(await storage.getItem("session")).toBeNull();
});

it("discards an item of a previous installation", async () => {
  await createSecureStorage(new MemoryStorage()).setItem("session", "token");

  expect(await createSecureStorage(new MemoryStorage()).getItem("session")).toBeNull();
  expect(keychainItems.size).toBe(0);
});

it("rejects and deletes nothing before the first unlock", async () => {
  keychainItems.set("session", "token");
  jest.spyOn(secureStore, "getValueWithKeyAsync").mockRejectedValueOnce(new Error("User interaction is not allowed"));

  await expect(createSecureStorage(new MemoryStorage()).getItem("session")).rejects.toThrow("not allowed");
  expect(keychainItems.get("session")).toBe("token");
});
