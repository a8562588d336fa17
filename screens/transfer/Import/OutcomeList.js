import { formatNotice } from "@drumside/domain/transfer/formatNotice.js";
import { useState } from "react";
import ChipRow from "../../../components/ChipRow.js";
import Notice from "../../../components/Notice.js";
import OutcomeCard from "./OutcomeCard.js";

const PREVIEW_LABELS = {
  refused: "Refused",
  changed: "To change",
  added: "To add",
  unchanged: "Unchanged",
  skipped: "Skipped",
};

const RESULT_LABELS = {
  ...PREVIEW_LABELS,
  changed: "Changed",
  added: "Added",
};

/** A report's rows by outcome. Those that need attention come first. */
export default function OutcomeList({ report }) {
  const { status, counts, rows, notices, total } = report;
  const [chosenOutcome, setChosenOutcome] = useState(null);
  const options = Object.entries(
    status === "imported" ? RESULT_LABELS : PREVIEW_LABELS,
  )
    .map(([value, label]) => ({ value, label, count: counts[value] }))
    .filter(({ count }) => count > 0);
  const outcome = counts[chosenOutcome] ? chosenOutcome : options[0]?.value;
  return (
    <>
      <ChipRow
        label="Outcome"
        options={options}
        value={outcome}
        onChange={setChosenOutcome}
      />
      {outcome && (
        <OutcomeCard
          key={outcome}
          rows={rows[outcome]}
          totalCount={counts[outcome]}
          total={outcome === "added" && total}
          isRefused={outcome === "refused"}
        />
      )}
      {notices.map((notice) => (
        <Notice
          key={notice.message}
          tone={notice.rowCount ? "amber" : "violet"}
          message={`${formatNotice(notice)}.`}
        />
      ))}
    </>
  );
}
