import { greenInputSchema } from "@drumside/domain/roasting/roastWeights.js";
import { useWatch } from "react-hook-form";

/** The form's `inputs` that have both a lot and a valid weight. */
export function useValidInputs(control) {
  return useWatch({ control, name: "inputs" }).flatMap(
    (input) => greenInputSchema.safeParse(input).data ?? [],
  );
}
