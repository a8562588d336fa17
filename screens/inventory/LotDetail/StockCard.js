import { getOnHandKg } from "@drumside/domain/inventory/lot.js";
import { getHeadlineScore } from "@drumside/domain/quality/headlineScore.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import FigureStrip from "../../../components/FigureStrip.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordsWhere } from "../../../hooks/useRecords.js";
import { presets, spacing } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import LotPills from "../LotPills.js";
import { useSupplyEstimate } from "../useStockHistory.js";
import StockChart from "./StockChart.js";

export default function StockCard({ lot }) {
  const { formatNumber, formatWeight, today } = useFormat();
  const supply = useSupplyEstimate(lot);
  const score = getHeadlineScore(useRecordsWhere("cuppings", "lotId", lot.id));
  return (
    <Card gap={spacing.small}>
      <Row isWrapping align="flex-start">
        <Column gap={spacing.tiny} style={presets.grow}>
          <AppText variant="overline">
            {joinDetails(lot.origin, lot.process)}
          </AppText>
          {lot.producer && (
            <AppText variant="cardTitle">{lot.producer}</AppText>
          )}
        </Column>
        <Column style={presets.shrink}>
          <LotPills lot={lot} />
        </Column>
      </Row>
      <FigureStrip
        figures={{
          "On hand": formatWeight(getOnHandKg(lot, today)),
          ...(supply && { [supply.label]: supply.duration }),
          Cupping: score && formatNumber(score),
        }}
      />
      <StockChart lot={lot} />
    </Card>
  );
}
