import { expect, test } from "./support/fixtures";

test("airplane mode survives a restart and blocks every request", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  const phone = await openPhone({ account: alex });
  await phone.setAirplaneMode(true);
  const note = await server.sendNote(sam);

  await phone.restartApp();
  await expect(phone.page.getByText("Offline — will send later")).toBeVisible();
  await phone.emitPush();
  expect((await phone.getDeviceState()).widgetSnapshot.noteId).toBeNull();

  await phone.setAirplaneMode(false);
  await expect.poll(async () => (await phone.getDeviceState()).widgetSnapshot.noteId).toBe(note.id);
});

test("a closed app reopens its push channel after a reboot", async ({ server, openPhone }) => {
  const [alex, sam] = await server.createCouple();
  await server.sendNote(sam, { ageMs: 60_000 });
  const phone = await openPhone({ account: alex, isAppOpen: false });
  await phone.page.reload();
  await expect(phone.homeScreen).toBeVisible();
  await expect.poll(async () => (await phone.getDeviceState()).backgroundSettings?.pushAddress).toBeTruthy();

  await server.sendNote(sam);
  await expect(phone.notificationBanners).toHaveText([/Sam sent you a note/]);
});

test("the dev server allows cross-origin requests only from the app", async ({ server }) => {
  const getAllowedOrigin = async (origin: string) =>
    (await fetch(`${server.url}/health`, { headers: { origin } })).headers.get("access-control-allow-origin");
  expect(await getAllowedOrigin(server.appOrigin)).toBe(server.appOrigin);
  expect(await getAllowedOrigin("http://other.invalid")).toBeNull();
});
