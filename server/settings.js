import { fileURLToPath } from "node:url";
import { z } from "zod";
import { SetupError } from "./SetupError.js";

const DEFAULT_WEB_ROOT = fileURLToPath(new URL("../web/dist", import.meta.url));

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, "must start with smtp:// or smtps://"),
  MAIL_FROM: z.string().includes("@", "must contain an e-mail address"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number("must be a port number")
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
  WEB_ROOT: z.string().default(DEFAULT_WEB_ROOT),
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
      ({ path, message }) => `${path[0]} ${message}`,
    );
    throw new SetupError(`${problems.join("; ")}.`);
  }
  return data;
}
