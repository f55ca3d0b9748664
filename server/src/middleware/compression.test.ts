import { afterAll, expect, it } from "vitest";

import { createCouple, sendNote, sendRequest, startTestServer, TEST_PASSWORD } from "@/test/support/test-server";

const server = await startTestServer();
afterAll(server.stop);

const [sender] = await createCouple(server);
const strokes = [{ color: "#E5322D", width: 12, points: Array(1000).fill([0.25, 0.75]) }];
const note = await sendNote(sender, { strokes });

it.each([
  ["gzip", "gzip"],
  ["br", "br"],
  ["identity", null],
])("encodes large JSON for Accept-Encoding %s", async (acceptedEncoding, expectedEncoding) => {
  const { headers, body } = await sendRequest(sender, `GET /notes/${note.id}`, undefined, {
    "accept-encoding": acceptedEncoding,
  });
  expect(headers.get("content-encoding")).toBe(expectedEncoding);
  expect(body.note.strokes).toMatchObject(strokes);
});

it("compresses neither an image nor a response that carries a token", async () => {
  const responses = [
    await sendRequest(sender, `GET /media/${note.renderKey}`),
    await sendRequest(server, "POST /auth/session", { username: sender.user.username, password: TEST_PASSWORD }),
  ];
  expect(responses.map(({ status, headers }) => [status < 300, headers.get("content-encoding")])).toEqual([
    [true, null],
    [true, null],
  ]);
});
