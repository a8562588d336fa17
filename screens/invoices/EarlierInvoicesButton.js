import { RETENTION_DAYS } from "@drumside/domain/records/retention.js";
import { shiftDate } from "@drumside/domain/values/dates.js";
import { useState } from "react";
import Button from "../../components/Button.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useApi, useEngine, useRoastery } from "../../hooks/useWorkspace.js";

/** Fetches the paid invoices that the device has dropped, some months at a time. */
export default function EarlierInvoicesButton() {
  const api = useApi();
  const engine = useEngine();
  const { invoicingFrom } = useRoastery();
  const { today, formatCalendarDate } = useFormat();
  const [to, setTo] = useState(() => shiftDate(today, -RETENTION_DAYS));
  if (!invoicingFrom || to < invoicingFrom) return null;
  const from = shiftDate(to, -RETENTION_DAYS);

  async function fetchEarlierInvoices() {
    const { records } = await api.fetchInvoices({ from, to });
    await engine.cacheRecords(records);
    setTo(shiftDate(from, -1));
  }

  return (
    <Button
      label={`Show paid invoices back to ${formatCalendarDate(from)}`}
      variant="text"
      isCompact
      onPress={fetchEarlierInvoices}
    />
  );
}
