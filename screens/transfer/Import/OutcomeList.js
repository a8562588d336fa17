import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useState } from "react";
import ChipRow from "../../../components/ChipRow.js";
import Notice from "../../../components/Notice.js";
import OutcomeCard from "./OutcomeCard.js";

const PREVIEW_LABELS = {
  refused: "Refused",
  changed: "To change",
  added: "To add",
  unchanged: "Unchanged",
};

const RESULT_LABELS = {
  refused: "Skipped",
  changed: "Changed",
  added: "Added",
  unchanged: "Unchanged",
};

/** A report's rows by outcome. Those that need attention come first. */
export default function OutcomeList({ report }) {
  const { status, counts, rows, notices } = report;
  const [chosenOutcome, setChosenOutcome] = useState(null);
  const options = Object.entries(
    status === "imported" ? RESULT_LABELS : PREVIEW_LABELS,
  )
    .map(([value, label]) => ({ value, label, count: counts[value] }))
    .filter(({ count }) => count > 0);
  const outcome = counts[chosenOutcome] ? chosenOutcome : options[0]?.value;
  return (
    <>
      {notices.map(({ message, rowCount }) => (
        <Notice
          key={message}
          tone="amber"
          message={`${formatCount(rowCount, "row")}: ${message}.`}
        />
      ))}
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
          isRefused={outcome === "refused"}
        />
      )}
    </>
  );
}
