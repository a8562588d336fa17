import { roastedKgSchema } from "@drumside/domain/shelf/batchSchemas.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import { useWatch } from "react-hook-form";
import AppText from "../../../components/AppText.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { presets } from "../../../theme/index.js";
import LossPill from "../LossPill.js";
import { useValidInputs } from "./useValidInputs.js";

export default function RoastSummary({ batch }) {
  const { formatWeight } = useFormat();
  const product = useRecord("products", useWatch({ name: "productId" }));
  const greenKg = sumKg(useValidInputs());
  const { data: roastedKg } = roastedKgSchema.safeParse(
    useWatch({ name: "roastedKg" }),
  );
  const expectedLossPct = batch ? batch.expectedLossPct : product?.roastLossPct;
  return (
    <Row isWrapping>
      <AppText variant="strong" style={presets.grow}>
        {formatWeight(greenKg)} in
      </AppText>
      {roastedKg !== undefined && Big(roastedKg).lte(greenKg) && (
        <LossPill roast={{ greenKg, roastedKg, expectedLossPct }} />
      )}
    </Row>
  );
}
