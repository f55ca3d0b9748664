import { ERROR_STATUS_BY_CODE, VARIANT_WIDTHS } from "@lovesprig/core";
import fc from "fast-check";
import sharp from "sharp";
import { afterAll, afterEach, expect, it, onTestFinished } from "vitest";

import { createQuadrantJpeg } from "@/test/support/images";
import {
  callApi,
  createCouple,
  formatOutcome,
  getOutcome,
  listMountedRoutes,
  sendRequest,
  signWebhook,
  SMALL_IMAGE_SIZE,
  startTestServer,
} from "@/test/support/test-server";

import { startCluster, TEST_OPTIONS } from "./support/cluster";
import { PHOTO_JPEG, RENDER_PNG } from "./support/ConnectedDevice";
import {
  BOUNDARY_VALUES,
  bytesArbitrary,
  createCorruptionArbitrary,
  createHeadersArbitrary,
  listPaths,
  replaceValue,
  textArbitrary,
} from "./support/invalid-values";
import { REQUEST_FACTORY_BY_ROUTE } from "./support/valid-requests";

const ROUTES = Object.keys(REQUEST_FACTORY_BY_ROUTE);
const HEADER_NAMES = ["authorization", "content-type", "content-encoding", "if-none-match", "range", "x-forwarded-for"];
const HEADER_SETS = fc.sample(createHeadersArbitrary(HEADER_NAMES), 10);
const URL_COMPONENTS = [
  ...["%", "%FF", "%E0%A4%A", "%ED%A0%80"],
  ...[...BOUNDARY_VALUES.filter((value) => typeof value !== "object"), ...fc.sample(textArbitrary, 10)].map((value) =>
    encodeURIComponent(String(value).toWellFormed()),
  ),
];

const cluster = await startCluster(1);
const [instance] = cluster.instances;
afterAll(cluster.stop);
afterEach(() => expect(cluster.listDefects()).toEqual([]));

function encodeBody(body) {
  return body === undefined || Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body));
}

function listBodyMutations(validBody) {
  if (validBody === undefined) return fc.sample(bytesArbitrary, 2).map((body) => () => ({ body }));
  const bodies = [
    ...fc.sample(fc.oneof(bytesArbitrary, createCorruptionArbitrary(encodeBody(validBody))), 15),
    Buffer.from("[".repeat(8000) + "]".repeat(8000)),
  ];
  const values = [...BOUNDARY_VALUES, ...fc.sample(fc.oneof(fc.jsonValue(), textArbitrary), 6)];
  return [
    ...bodies.map((body) => () => ({ body })),
    ...(Buffer.isBuffer(validBody) ? [] : listPaths(validBody)).flatMap((path) =>
      values.map((value) => (request) => ({ body: replaceValue(request.body, path, value) })),
    ),
  ];
}

/** A mutation returns the fields to replace in a valid request. It changes one thing, so that the rest passes validation. */
function listMutations(route, { parameter, queryNames = [], body }) {
  const headerSets = route.endsWith("/billing/events")
    ? [...HEADER_SETS, ...fc.sample(createHeadersArbitrary(Object.keys(signWebhook(Buffer.alloc(0)))), 20)]
    : HEADER_SETS;
  const queries = queryNames.flatMap((name) => [
    `${name}=1&${name}=2`,
    ...URL_COMPONENTS.map((text) => `${name}=${text}`),
  ]);
  return [
    ...headerSets.map((headers) => (request) => ({ headers: { ...request.headers, ...headers } })),
    ...["%FF=%&__proto__[a]=1", ...queries].map((query) => () => ({ query })),
    ...(parameter ? URL_COMPONENTS.map((text) => () => ({ parameter: text })) : []),
    ...(route.startsWith("GET") ? [] : listBodyMutations(body)),
  ];
}

/** Signs every body, so that a billing event reaches its parser. */
function sendRouteRequest(route, { caller, parameter, query = "", body, headers }) {
  const bytes = encodeBody(body);
  const signature = bytes && signWebhook(bytes);
  return sendRequest(caller, `${route.replace(/:\w+/, () => parameter)}?${query}`, bytes, { ...signature, ...headers });
}

it("generates requests for every mounted route", async () => {
  const server = await startTestServer({ environment: cluster.variables });
  onTestFinished(server.stop);
  expect(new Set(ROUTES)).toEqual(listMountedRoutes(server));
});

it.for(ROUTES)("answers generated input to %s with a success or a documented 4xx", TEST_OPTIONS, async (route) => {
  const [member, partner] = await createCouple(instance);
  const createRequest = async () => ({ caller: member, ...(await REQUEST_FACTORY_BY_ROUTE[route](member, partner)) });
  let request = await createRequest();

  for (const mutateRequest of listMutations(route, request)) {
    const changes = mutateRequest(request);
    const { status, body } = await sendRouteRequest(route, { ...request, ...changes });
    const label = JSON.stringify(changes).slice(0, 1000);
    expect(status, label).toBeLessThan(500);
    if (status >= 400) expect(ERROR_STATUS_BY_CODE[body.code], label).toBe(status);
    else if (request.isSingleUse) request = await createRequest();
  }

  expect(formatOutcome(await sendRouteRequest(route, request))).toMatch(/^20\d$/);
  // The export reads back whatever was accepted.
  await callApi(partner, route === "POST /unpair" ? "GET /me" : "GET /export");
});

it.for([
  ["PNG", "image/png", RENDER_PNG],
  ["interlaced PNG", "image/png", await sharp(RENDER_PNG).withIccProfile("p3").png({ progressive: true }).toBuffer()],
  ["JPEG", "image/jpeg", PHOTO_JPEG],
  [
    "progressive JPEG",
    "image/jpeg",
    await sharp(PHOTO_JPEG).withIccProfile("p3").jpeg({ progressive: true }).toBuffer(),
  ],
  ["rotated JPEG", "image/jpeg", await createQuadrantJpeg({ ...SMALL_IMAGE_SIZE, orientation: 6 })],
])("refuses a corrupted %s, or serves each of its variants", TEST_OPTIONS, async ([, contentType, image]) => {
  const [member] = await createCouple(instance);
  const property = fc.asyncProperty(createCorruptionArbitrary(image), async (bytes) => {
    const response = await sendRequest(member, "POST /media", bytes, { "content-type": contentType });
    expect(["201", "413 PAYLOAD_TOO_LARGE", "422 INVALID_IMAGE"]).toContain(formatOutcome(response));
    for (const width of response.body.key ? VARIANT_WIDTHS : []) {
      expect(await getOutcome(member, `GET /media/${response.body.key}?width=${width}`)).toBe("200");
    }
  });
  await fc.assert(property, { numRuns: 60, endOnFailure: true });
});
