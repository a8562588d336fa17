import { getCalendarPeriod } from "@drumside/domain/reports/period.js";
import { useState } from "react";
import Column from "../../components/Column.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import Notice from "../../components/Notice.js";
import QueryResult from "../../components/QueryResult.js";
import RecordList from "../../components/RecordList.js";
import StackScreen from "../../components/screen/StackScreen.js";
import Segments from "../../components/Segments.js";
import { useDownload } from "../../hooks/useDownload.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { selectPendingCount } from "../../store/selectors.js";
import { listOptions } from "../../utils/listOptions.js";
import PeriodPicker from "./PeriodPicker.js";
import { REPORT_SECTIONS, SALES_GROUPINGS } from "./reportSections.js";
import { useReport } from "./useReport.js";

export default function ReportsScreen() {
  const { today } = useFormat();
  const downloadFile = useDownload();
  const hasPendingChanges = useWorkspace(selectPendingCount) > 0;
  const [sectionKey, setSectionKey] = useState("sales");
  const [groupingKey, setGroupingKey] = useState("customer");
  const [period, setPeriod] = useState(() => getCalendarPeriod("month", today));

  const { Summary, emptyState, table } = REPORT_SECTIONS[sectionKey];
  const isSales = sectionKey === "sales";
  const { reportName, RowCard } = isSales
    ? SALES_GROUPINGS[groupingKey]
    : table;
  const { query, summary, rows } = useReport(sectionKey, reportName, period);

  const header = (
    <Column gap={10}>
      <PeriodPicker period={period} onChange={setPeriod} />
      {hasPendingChanges && (
        <Notice
          tone="amber"
          message="Changes that are waiting to sync are not in this report."
        />
      )}
      {summary && <Summary {...summary} />}
      {summary && isSales && (
        <Segments
          label="Group sales by"
          options={listOptions(SALES_GROUPINGS)}
          value={groupingKey}
          onChange={setGroupingKey}
        />
      )}
    </Column>
  );

  return (
    <StackScreen
      title="Reports"
      hasOwnScroll
      headerAction={
        <IconButton
          icon="download-outline"
          label="Export as CSV"
          onPress={() =>
            downloadFile((api) => api.fetchReportFile(reportName, period))
          }
        />
      }
      toolbar={
        <Segments
          label="Report"
          options={listOptions(REPORT_SECTIONS)}
          value={sectionKey}
          onChange={setSectionKey}
        />
      }
    >
      <RecordList
        key={sectionKey}
        items={rows}
        ItemComponent={RowCard}
        header={header}
        empty={
          <QueryResult query={query}>
            {() => <EmptyState {...emptyState} />}
          </QueryResult>
        }
      />
    </StackScreen>
  );
}
