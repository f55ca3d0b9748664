import type { Offer } from "@lovesprig/core";
import { statSync } from "node:fs";
import path from "node:path";
import * as z from "zod";

const DEFAULT_COUPLE_QUOTA_BYTES = 20 * 1024 ** 3;

const httpUrlSchema = z.url({ protocol: /^https?$/, error: "Expected an http:// or https:// URL" });
/** The app refuses to open a payment page without TLS. */
const httpsUrlSchema = z.url({ protocol: /^https$/, error: "Expected an https:// URL" });
const integerSchema = z.coerce.number().int();
const portSchema = integerSchema.min(0).max(65_535);

const environmentSchema = z.object({
  DATABASE_URL: z.string("Required").regex(/^postgres(ql)?:\/\//, "Expected a postgres:// URL"),
  HOST: z.string().default("127.0.0.1"),
  PORT: portSchema.default(4000),
  LOVESPRIG_METRICS_HOST: z.string().default("127.0.0.1"),
  LOVESPRIG_METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(["trace", "debug", "info", "warn", "error", "fatal", "silent"]).default("info"),
  LOVESPRIG_MEDIA_DIRECTORY: z.string().default("./data/media"),
  LOVESPRIG_ACCEPT_MEDIA_LOSS: z.stringbool().default(false),
  LOVESPRIG_S3_ENDPOINT: httpUrlSchema.optional(),
  LOVESPRIG_S3_BUCKET: z.string().optional(),
  LOVESPRIG_COUPLE_QUOTA_BYTES: integerSchema.positive().default(DEFAULT_COUPLE_QUOTA_BYTES),
  LOVESPRIG_REGISTRATION_OPEN: z.stringbool().default(true),
  LOVESPRIG_TRUSTED_PROXY_COUNT: integerSchema.min(0).optional(),
  LOVESPRIG_RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  LOVESPRIG_OPERATOR_NAME: z.string().optional(),
  LOVESPRIG_OPERATOR_CONTACT: z
    .union([z.email(), httpsUrlSchema], "Expected an email address or an https:// URL")
    .optional(),
  LOVESPRIG_IOS_INSTALL_URL: httpsUrlSchema.optional(),
  LOVESPRIG_ANDROID_INSTALL_URL: httpsUrlSchema.optional(),
  LOVESPRIG_IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, "Expected a team id, a dot and a bundle identifier")
    .optional(),
  LOVESPRIG_PAGES_DIRECTORY: z
    .string()
    .refine(
      (directory) => statSync(directory, { throwIfNoEntry: false })?.isDirectory(),
      "Expected an existing directory",
    )
    .transform((directory) => path.resolve(directory))
    .optional(),
  LOVESPRIG_BILLING_SECRET: z
    .string()
    .overwrite((secret) => secret.replace(/^whsec_/, ""))
    .pipe(z.base64("Expected base64").min(1))
    .optional(),
  LOVESPRIG_BILLING_PRICE_LABEL: z.string().optional(),
  LOVESPRIG_BILLING_CHECKOUT_URL: httpsUrlSchema.optional(),
  LOVESPRIG_BILLING_MANAGE_URL: httpsUrlSchema.optional(),
  AWS_REGION: z.string().default("us-east-1"),
  AWS_ACCESS_KEY_ID: z.string().optional(),
  AWS_SECRET_ACCESS_KEY: z.string().optional(),
  AWS_SESSION_TOKEN: z.string().optional(),
});

type Variables = z.infer<typeof environmentSchema>;

export type S3Config = {
  endpoint: string;
  bucket: string;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string; sessionToken?: string };
};

export type ListenAddress = { host: string; port: number };

export type PagesConfig = {
  operatorName?: string;
  /** An email address or an HTTPS URL. */
  operatorContact?: string;
  iosInstallUrl?: string;
  androidInstallUrl?: string;
  iosAppId?: string;
  /** Holds the operator's replacement texts. */
  directory?: string;
};

export type Config = {
  databaseUrl: string;
  host: string;
  port: number;
  /** Null serves no metrics. */
  metrics: ListenAddress | null;
  logLevel: Variables["LOG_LEVEL"];
  mediaDirectory: string;
  /** Null selects `mediaDirectory`. */
  s3: S3Config | null;
  /** Allows a start although the media store has none of the images that the database names. */
  acceptsMediaLoss: boolean;
  coupleQuotaBytes: number;
  isRegistrationOpen: boolean;
  /** Null trusts one proxy, and only if it connects from a loopback address. */
  trustedProxyCount: number | null;
  rateLimitMultiplier: number;
  pages: PagesConfig;
  /** Both URLs may contain a `{userId}` placeholder. */
  billing: { secret: string | null; offer: Offer | null; manageUrl: string | null };
};

export class ConfigError extends Error {}

function requireVariable(variables: Variables, name: keyof Variables, purpose: string): string {
  if (variables[name] === undefined) throw new ConfigError(`${name}: Required for ${purpose}`);
  return String(variables[name]);
}

function parseS3Config(variables: Variables): S3Config | null {
  if (!variables.LOVESPRIG_S3_ENDPOINT && !variables.LOVESPRIG_S3_BUCKET) return null;
  const purpose = "the S3 media store";
  return {
    endpoint: requireVariable(variables, "LOVESPRIG_S3_ENDPOINT", purpose),
    bucket: requireVariable(variables, "LOVESPRIG_S3_BUCKET", purpose),
    region: variables.AWS_REGION,
    credentials: {
      accessKeyId: requireVariable(variables, "AWS_ACCESS_KEY_ID", purpose),
      secretAccessKey: requireVariable(variables, "AWS_SECRET_ACCESS_KEY", purpose),
      sessionToken: variables.AWS_SESSION_TOKEN,
    },
  };
}

function parseMetricsAddress(variables: Variables): ListenAddress | null {
  const { LOVESPRIG_METRICS_HOST: host, LOVESPRIG_METRICS_PORT: port } = variables;
  return port === undefined ? null : { host, port };
}

function parseOffer(variables: Variables): Offer | null {
  if (!variables.LOVESPRIG_BILLING_PRICE_LABEL && !variables.LOVESPRIG_BILLING_CHECKOUT_URL) return null;
  const purpose = "a billing offer";
  // Without the secret, a purchase could never activate premium.
  requireVariable(variables, "LOVESPRIG_BILLING_SECRET", purpose);
  return {
    priceLabel: requireVariable(variables, "LOVESPRIG_BILLING_PRICE_LABEL", purpose),
    checkoutUrl: requireVariable(variables, "LOVESPRIG_BILLING_CHECKOUT_URL", purpose),
  };
}

/** Treats an empty string as unset. Throws a `ConfigError` that names the variable and omits its value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: variables, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) throw new ConfigError(error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join("; "));
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    metrics: parseMetricsAddress(variables),
    logLevel: variables.LOG_LEVEL,
    mediaDirectory: path.resolve(variables.LOVESPRIG_MEDIA_DIRECTORY),
    s3: parseS3Config(variables),
    acceptsMediaLoss: variables.LOVESPRIG_ACCEPT_MEDIA_LOSS,
    coupleQuotaBytes: variables.LOVESPRIG_COUPLE_QUOTA_BYTES,
    isRegistrationOpen: variables.LOVESPRIG_REGISTRATION_OPEN,
    trustedProxyCount: variables.LOVESPRIG_TRUSTED_PROXY_COUNT ?? null,
    rateLimitMultiplier: variables.LOVESPRIG_RATE_LIMIT_MULTIPLIER,
    pages: {
      operatorName: variables.LOVESPRIG_OPERATOR_NAME,
      operatorContact: variables.LOVESPRIG_OPERATOR_CONTACT,
      iosInstallUrl: variables.LOVESPRIG_IOS_INSTALL_URL,
      androidInstallUrl: variables.LOVESPRIG_ANDROID_INSTALL_URL,
      iosAppId: variables.LOVESPRIG_IOS_APP_ID,
      directory: variables.LOVESPRIG_PAGES_DIRECTORY,
    },
    billing: {
      secret: variables.LOVESPRIG_BILLING_SECRET ?? null,
      offer: parseOffer(variables),
      manageUrl: variables.LOVESPRIG_BILLING_MANAGE_URL ?? null,
    },
  };
}
