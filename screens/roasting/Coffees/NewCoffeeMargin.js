import {
  COFFEE_DEFAULTS,
  COFFEE_FIELDS,
} from "@drumside/domain/products/coffee.js";
import { unitSchema } from "@drumside/domain/products/units.js";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import MarginNotice from "../../../components/records/MarginNotice.js";
import { parseUnitValues } from "../../../components/records/PackSizeFields.js";

const roastSchema = z
  .object(COFFEE_FIELDS)
  .pick({ recipe: true, roastLossPct: true });

const mixSchema = z.object(COFFEE_FIELDS).pick({ blendOf: true });

/** The margin of a coffee that is being typed in, once its recipe is valid. */
export default function NewCoffeeMargin() {
  const values = useWatch();
  const { data } = (values.isMixed ? mixSchema : roastSchema).safeParse(values);
  const { data: unit } = unitSchema.safeParse(parseUnitValues(values));
  if (!data || !unit) return null;
  const product = { ...COFFEE_DEFAULTS, ...data, unit };
  return <MarginNotice product={product} price={values.unitPrice} />;
}
