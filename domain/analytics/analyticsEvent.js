import { z } from "zod";

// A tenth of a degree of latitude is 11 km.
const STEPS_PER_DEGREE = 10;

const roundDegrees = (degrees) =>
  Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

export function roundPosition({ latitude, longitude }) {
  return {
    latitude: roundDegrees(latitude),
    longitude: roundDegrees(longitude),
  };
}

const positionSchema = z
  .object({
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
  })
  .transform(roundPosition);

/** `event` is an identifier, so that it cannot carry free text. */
export const analyticsEventSchema = z.object({
  event: z.string().regex(/^[a-z][\w.:-]{0,63}$/i),
  position: positionSchema.nullish(),
});
