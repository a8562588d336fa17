import { formatPeriod } from "@drumside/domain/reports/formatPeriod.js";
import { getCalendarPeriod } from "@drumside/domain/reports/period.js";
import { EXPORT_DATE_FIELDS } from "@drumside/domain/transfer/exportRange.js";
import { useState } from "react";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import DownloadButton from "../../components/DownloadButton.js";
import ListRow from "../../components/ListRow.js";
import StackScreen from "../../components/screen/StackScreen.js";
import Segments from "../../components/Segments.js";
import { useAvailableItems } from "../../hooks/useFeatures.js";
import { useFormat } from "../../hooks/useFormat.js";
import PeriodPicker from "../reports/PeriodPicker.js";
import ConnectionNotice from "./ConnectionNotice.js";
import { TRANSFER_KINDS } from "./transferKinds.js";

const SCOPE_OPTIONS = [
  { value: "all", label: "All dates" },
  { value: "period", label: "A period" },
];

const DATED_KINDS = Object.keys(EXPORT_DATE_FIELDS).map((name) =>
  TRANSFER_KINDS.find(({ kind }) => kind === name),
);
const UNDATED_KINDS = TRANSFER_KINDS.filter(
  (item) => !DATED_KINDS.includes(item),
);

function ExportCard({ title, items, period }) {
  const offeredItems = useAvailableItems(items);
  return (
    <Card title={title}>
      <DividedList>
        {offeredItems.map(({ kind, title, icon, exportHint }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={title}
            subtitle={exportHint}
            accessory={
              <DownloadButton
                label={`Export ${title.toLowerCase()}`}
                fetchFile={(api) => api.fetchExport(kind, period)}
              />
            }
          />
        ))}
      </DividedList>
    </Card>
  );
}

export default function ExportScreen() {
  const { today, datePatterns } = useFormat();
  const [period, setPeriod] = useState(undefined);
  return (
    <StackScreen title="Export">
      <ConnectionNotice activity="Exporting" />
      <AppText>Each file is CSV, and opens in any spreadsheet.</AppText>
      <Segments
        label="Dates"
        options={SCOPE_OPTIONS}
        value={period ? "period" : "all"}
        onChange={(scope) =>
          setPeriod(
            scope === "all" ? undefined : getCalendarPeriod("month", today),
          )
        }
      />
      {period && <PeriodPicker period={period} onChange={setPeriod} />}
      <ExportCard
        title={period ? formatPeriod(period, datePatterns) : "However old"}
        items={DATED_KINDS}
        period={period}
      />
      <ExportCard title="Always whole" items={UNDATED_KINDS} />
    </StackScreen>
  );
}
