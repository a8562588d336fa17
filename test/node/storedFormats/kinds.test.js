import assert from "node:assert/strict";
import { test } from "node:test";
import { KINDS } from "@drumside/domain/records/kinds.js";
import { z } from "zod";

const functionSchema = z.instanceof(Function);
const keysSchema = z.record(z.string(), functionSchema).optional();

const descriptionSchema = z.strictObject({
  noun: z.string(),
  audience: z.enum(["user", "device", "server"]),
  compare: functionSchema,
  computedKeys: keysSchema,
  getRetentionKey: functionSchema.optional(),
  getActivityKey: functionSchema.optional(),
  loadsAfterStart: z.boolean().optional(),
  multiEntryKeys: keysSchema,
  childTables: z.record(z.string(), z.array(z.string()).length(2)).optional(),
  hasRoasteryId: z.boolean().optional(),
  upgradeRecord: functionSchema.optional(),
});

test("every kind is described completely", () => {
  const { error } = z.record(z.string(), descriptionSchema).safeParse(KINDS);
  assert.equal(error && z.prettifyError(error), undefined);
});
