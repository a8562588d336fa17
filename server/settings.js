import path from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { SetupError } from "./SetupError.js";

export const DEFAULT_POOL_SIZE = 10;
const DEFAULT_WEB_ROOT = fileURLToPath(new URL("../web/dist", import.meta.url));

const proxyAddressSchema = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const proxyListSchema = z
  .string()
  .transform((text) => text.split(",").map((address) => address.trim()))
  .pipe(z.array(proxyAddressSchema));

const countSchema = z.coerce
  .number("must be a positive whole number")
  .int()
  .positive();

const secondsSchema = countSchema.max(86_400, "must be 86400 or less");

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: ({ input }) => input && "must be an smtp:// or smtps:// URL",
  }),
  MAIL_FROM: z.string().includes("@", "must contain an e-mail address"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an https:// URL" })
    .optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number("must be a port number")
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUST_PROXY: z
    .union(
      [z.stringbool(), proxyListSchema],
      "must list addresses, such as loopback or 10.0.0.0/8",
    )
    .default(false),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
  WEB_ROOT: z
    .string()
    .transform((directory) => path.resolve(directory))
    .default(DEFAULT_WEB_ROOT),
  MAX_REQUESTS_PER_MINUTE: countSchema.default(20_000),
  MAX_SOCKETS_PER_USER: countSchema.default(2000),
  REQUEST_TIMEOUT_SECONDS: secondsSchema.default(300),
  DATABASE_TIMEOUT_SECONDS: secondsSchema.default(60),
  DATABASE_POOL_SIZE: countSchema.default(DEFAULT_POOL_SIZE),
});

/** Parses `environment`, or throws a SetupError that names each bad setting. */
export function readSettings(environment, schema = settingsSchema) {
  const nonEmpty = Object.entries(environment).filter(
    ([, value]) => value !== "",
  );
  const { data, error } = schema.safeParse(Object.fromEntries(nonEmpty), {
    error: ({ input }) => (input === undefined ? "is not set" : "is not valid"),
  });
  if (error) {
    const problems = error.issues.map(
      (issue) => `${issue.path[0]} ${issue.message}`,
    );
    throw new SetupError(`${problems.join("; ")}.`);
  }
  return data;
}
