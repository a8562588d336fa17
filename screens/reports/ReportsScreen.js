import Column from "../../components/Column.js";
import DownloadButton from "../../components/DownloadButton.js";
import EmptyState from "../../components/EmptyState.js";
import PendingChangesNotice from "../../components/PendingChangesNotice.js";
import QueryResult from "../../components/QueryResult.js";
import RecordList from "../../components/RecordList.js";
import StackScreen from "../../components/screen/StackScreen.js";
import Segments from "../../components/Segments.js";
import { useRouteChoice } from "../../hooks/useRouteChoice.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { selectPendingCount } from "../../store/selectors.js";
import { listOptions } from "../../utils/listOptions.js";
import PeriodPicker from "./PeriodPicker.js";
import { REPORT_SECTIONS } from "./reportSections.js";
import { usePeriod } from "./usePeriod.js";
import { useReport } from "./useReport.js";

export default function ReportsScreen() {
  const hasPendingChanges = useWorkspace(selectPendingCount) > 0;
  const [sectionKey, setSectionKey] = useRouteChoice(
    "section",
    Object.keys(REPORT_SECTIONS),
  );
  const { label, Summary, emptyState, table, groupings } =
    REPORT_SECTIONS[sectionKey];
  const [groupingKey, setGroupingKey] = useRouteChoice(
    "groupBy",
    Object.keys(groupings ?? {}),
  );
  const [period, setPeriod] = usePeriod();

  const { reportName, RowCard } = table ?? groupings[groupingKey];
  const { query, summary, rows } = useReport(sectionKey, reportName, period);

  const header = (
    <Column gap={10}>
      <PeriodPicker period={period} onChange={setPeriod} />
      {hasPendingChanges && <PendingChangesNotice noun="report" />}
      {summary && <Summary {...summary} />}
      {summary && groupings && (
        <Segments
          label={`Group ${label.toLowerCase()} by`}
          options={listOptions(groupings)}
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
        <DownloadButton
          fetchFile={(api) => api.fetchReportFile(reportName, period)}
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
