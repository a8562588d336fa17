import { isInvoicingSetUp } from "@drumside/domain/invoicing/billingFields.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import ChipRow from "../../components/ChipRow.js";
import Column from "../../components/Column.js";
import DownloadButton from "../../components/DownloadButton.js";
import EmptyState from "../../components/EmptyState.js";
import Notice from "../../components/Notice.js";
import PendingChangesNotice from "../../components/PendingChangesNotice.js";
import QueryResult from "../../components/QueryResult.js";
import RecordList from "../../components/RecordList.js";
import StackScreen from "../../components/screen/StackScreen.js";
import Segments from "../../components/Segments.js";
import { useRouteChoice } from "../../hooks/useRouteChoice.js";
import { useRoastery, useWorkspace } from "../../hooks/useWorkspace.js";
import { selectPendingCount } from "../../store/selectors.js";
import { listOptions } from "../../utils/listOptions.js";
import { INVOICE_REPORT_SECTIONS } from "../invoices/reportSections.js";
import PeriodPicker from "./PeriodPicker.js";
import { REPORT_SECTIONS } from "./reportSections.js";
import { usePeriod } from "./usePeriod.js";
import { useReport } from "./useReport.js";

export default function ReportsScreen() {
  const hasPendingChanges = useWorkspace(selectPendingCount) > 0;
  const hasInvoices = isInvoicingSetUp(useRoastery());
  const sections = {
    ...REPORT_SECTIONS,
    ...(hasInvoices && INVOICE_REPORT_SECTIONS),
  };
  const [sectionKey, setSectionKey] = useRouteChoice(
    "section",
    Object.keys(sections),
  );
  const { label, Summary, emptyState, table, groupings } = sections[sectionKey];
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
      {summary?.hasMoreRows && rows.length > 0 && (
        <Notice
          tone="slate"
          message={`These are the largest ${formatCount(rows.length, "row")}. The download has them all.`}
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
        <ChipRow
          canWrap
          label="Report"
          options={listOptions(sections)}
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
