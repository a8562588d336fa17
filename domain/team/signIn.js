import { z } from "zod";
import { emailSchema, idSchema } from "../values/schemas.js";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string(CODE_MESSAGE)
    .trim()
    .length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE)
    .regex(/^\d+$/, CODE_MESSAGE),
  roasteryId: idSchema.optional(),
  canChooseRoastery: z
    .boolean()
    .optional()
    .describe(
      "Without it or roasteryId, a person in several roasteries gets the one that they joined first",
    ),
});

export const accountStatusRequestSchema = z.object({
  roasteryId: idSchema,
  userId: idSchema,
  statusKey: z.string().optional(),
  cursor: z.string().nullish(),
});

export const tokenRefreshSchema = z.object({ refreshToken: z.string() });
