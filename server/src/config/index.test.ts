import path from "node:path";
import { expect, it } from "vitest";

import { parseConfig } from "./index";

const DATABASE_URL = "postgres://app@127.0.0.1/lovesprig";
const S3_VARIABLES = { LOVESPRIG_S3_ENDPOINT: "http://127.0.0.1:8333", LOVESPRIG_S3_BUCKET: "media" };

it("applies the defaults, and treats an empty string as unset", () => {
  expect(parseConfig({ DATABASE_URL, PORT: "", LOVESPRIG_BILLING_SECRET: "", LOVESPRIG_S3_BUCKET: " " })).toEqual({
    databaseUrl: DATABASE_URL,
    host: "127.0.0.1",
    port: 4000,
    metrics: null,
    logLevel: "info",
    mediaDirectory: path.resolve("data/media"),
    s3: null,
    acceptsMediaLoss: false,
    coupleQuotaBytes: 21_474_836_480,
    isRegistrationOpen: true,
    trustedProxyCount: null,
    rateLimitMultiplier: 1,
    pages: {},
    billing: { secret: null, offer: null, manageUrl: null },
  });
});

it("reads S3 settings and a billing secret with the Standard Webhooks prefix", () => {
  const credentials = { AWS_ACCESS_KEY_ID: "id", AWS_SECRET_ACCESS_KEY: "key" };
  expect(
    parseConfig({ DATABASE_URL, ...S3_VARIABLES, ...credentials, LOVESPRIG_BILLING_SECRET: "whsec_c2VjcmV0" }),
  ).toMatchObject({
    s3: { bucket: "media", region: "us-east-1", credentials: { accessKeyId: "id", secretAccessKey: "key" } },
    billing: { secret: "c2VjcmV0" },
  });
});

it.each([
  ["DATABASE_URL", ""],
  ["DATABASE_URL", "mysql://127.0.0.1/lovesprig"],
  ["PORT", "http"],
  ["LOVESPRIG_OPERATOR_CONTACT", "call me"],
  ["LOVESPRIG_IOS_INSTALL_URL", "javascript:void(0)"],
  ["LOVESPRIG_IOS_APP_ID", "app.lovesprig"],
  ["LOVESPRIG_PAGES_DIRECTORY", "./missing-pages"],
  ["PORT", "70000"],
  ["LOG_LEVEL", "verbose"],
  ["LOVESPRIG_COUPLE_QUOTA_BYTES", "20 GiB"],
  ["LOVESPRIG_REGISTRATION_OPEN", "maybe"],
  ["LOVESPRIG_TRUSTED_PROXY_COUNT", "-1"],
  ["LOVESPRIG_RATE_LIMIT_MULTIPLIER", "0"],
  ["LOVESPRIG_BILLING_SECRET", "not base64!"],
  ["LOVESPRIG_BILLING_MANAGE_URL", "http://pay.example"],
  ["LOVESPRIG_S3_ENDPOINT", "storage"],
])("names %s when it is %j", (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(new RegExp(`^${name}: `));
});

it.each([
  ["LOVESPRIG_S3_ENDPOINT", { LOVESPRIG_S3_BUCKET: "media" }],
  ["AWS_ACCESS_KEY_ID", S3_VARIABLES],
  ["LOVESPRIG_BILLING_SECRET", { LOVESPRIG_BILLING_CHECKOUT_URL: "https://pay.example" }],
  ["LOVESPRIG_BILLING_CHECKOUT_URL", { LOVESPRIG_BILLING_SECRET: "c2VjcmV0", LOVESPRIG_BILLING_PRICE_LABEL: "€3" }],
])("requires %s when a related variable is set", (name, variables) => {
  expect(() => parseConfig({ DATABASE_URL, ...variables })).toThrow(`${name}: Required`);
});
