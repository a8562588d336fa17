import { ACCOUNTING_FORMATS } from "@drumside/domain/invoicing/accountingExport.js";
import { useState } from "react";
import QueryResult from "../../../components/QueryResult.js";
import RowsCard from "../../../components/RowsCard.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import Segments from "../../../components/Segments.js";
import { useRouteChoice } from "../../../hooks/useRouteChoice.js";
import { useServerQuery } from "../../../hooks/useServerQuery.js";
import { listOptions } from "../../../utils/listOptions.js";
import PeriodPicker from "../../reports/PeriodPicker.js";
import { usePeriod } from "../../reports/usePeriod.js";
import ExportRow from "./ExportRow.js";
import PlanCard from "./PlanCard.js";

export default function AccountingExportScreen() {
  const [format, setFormat] = useRouteChoice(
    "format",
    Object.keys(ACCOUNTING_FORMATS),
  );
  const [period, setPeriod] = usePeriod();
  const [includesExported, setIncludesExported] = useState(false);
  const request = { format, ...period, includesExported };
  const query = useServerQuery(
    ["accountingPlan", request],
    (api) => api.fetchAccountingPlan(request),
    { gcTime: 0 },
  );

  function finishExport() {
    if (includesExported) setIncludesExported(false);
    else query.refetch();
  }

  return (
    <StackScreen title="For the accountant">
      <Segments
        label="Accounting package"
        options={listOptions(ACCOUNTING_FORMATS)}
        value={format}
        onChange={setFormat}
      />
      <PeriodPicker period={period} onChange={setPeriod} />
      <QueryResult query={query}>
        {(plan) => (
          <>
            <PlanCard
              plan={plan}
              request={request}
              onIncludeExported={setIncludesExported}
              onExported={finishExport}
            />
            <RowsCard
              title="Files"
              hint="Import each file once. You can download it again here."
              items={plan.exports}
              renderRow={(item) => (
                <ExportRow key={item.id} accountingExport={item} />
              )}
            />
          </>
        )}
      </QueryResult>
    </StackScreen>
  );
}
