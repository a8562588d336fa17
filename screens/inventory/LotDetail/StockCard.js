import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import FigureStrip from "../../../components/FigureStrip.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { spacing } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import LotPills from "../LotPills.js";

export default function StockCard({ lot }) {
  const { formatWeight } = useFormat();
  return (
    <Card gap={spacing.small}>
      <AppText variant="overline">
        {joinDetails(lot.origin, lot.process)}
      </AppText>
      {lot.producer && <AppText variant="cardTitle">{lot.producer}</AppText>}
      <FigureStrip figures={{ "On hand": formatWeight(lot.onHandKg) }} />
      <LotPills lot={lot} />
    </Card>
  );
}
