import { formatCount } from "@drumside/domain/values/formatCount.js";
import { memo, useState } from "react";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { joinDetails } from "../../utils/joinDetails.js";
import CuppingRow from "./CuppingRow.js";

const PAGE_SIZE = 12;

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
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Card
      title={joinDetails(formatDate(date), cupper)}
      accessory={
        <AppText variant="secondary">
          {formatCount(samples.length, "sample")}
        </AppText>
      }
    >
      <DividedList>
        {samples.slice(0, visibleCount).map((cupping) => (
          <SampleRow key={cupping.id} cupping={cupping} />
        ))}
      </DividedList>
      {samples.length > visibleCount && (
        <Button
          label="Show more samples"
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

export default memo(SessionCard);
