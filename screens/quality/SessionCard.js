import { formatCount } from "@drumside/domain/values/formatCount.js";
import { memo } from "react";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import PagedList from "../../components/PagedList.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { spacing } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";
import CuppingRow from "./CuppingRow.js";

function SampleRow({ cupping }) {
  const lot = useRecord("lots", cupping.lotId);
  return (
    <CuppingRow
      cupping={cupping}
      title={lot?.code}
      subtitle={joinDetails(lot?.origin, lot?.process)}
    />
  );
}

function SessionCard({ item: { date, cupper, samples } }) {
  const { formatDate } = useFormat();
  return (
    <Card
      title={formatDate(date)}
      accessory={
        <AppText variant="secondary">
          {formatCount(samples.length, "sample")}
        </AppText>
      }
      gap={spacing.small}
    >
      <AppText variant="secondary">Cupped by {cupper}</AppText>
      <PagedList
        items={samples}
        initialRowCount={12}
        renderRow={(cupping) => (
          <SampleRow key={cupping.id} cupping={cupping} />
        )}
      />
    </Card>
  );
}

export default memo(SessionCard);
