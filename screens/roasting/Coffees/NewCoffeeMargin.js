import {
  COFFEE_DEFAULTS,
  COFFEE_FIELDS,
} from "@drumside/domain/products/coffee.js";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import MarginNotice from "../../../components/records/MarginNotice.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";

const roastSchema = z
  .object(COFFEE_FIELDS)
  .pick({ recipe: true, roastLossPct: true });

const mixSchema = z.object(COFFEE_FIELDS).pick({ blendOf: true });

/** The margin of a coffee that is being typed in, once its recipe is valid. */
export default function NewCoffeeMargin() {
  const { weightUnit: unit } = useRoastery();
  const values = useWatch();
  const { data } = (values.isMixed ? mixSchema : roastSchema).safeParse(values);
  if (!data) return null;
  const product = { ...COFFEE_DEFAULTS, ...data, unit };
  return <MarginNotice product={product} price={values.unitPrice} />;
}
