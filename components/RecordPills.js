import { Children } from "react";
import { StyleSheet } from "react-native";
import { useWorkspace } from "../hooks/useWorkspace.js";
import { spacing, statuses } from "../theme/index.js";
import Pill from "./Pill.js";
import Row from "./Row.js";

/** A record's own pills, then those for archived, waiting to sync and failed. */
export default function RecordPills({ record, style, children }) {
  const hasFailed = useWorkspace(({ failedIds }) => failedIds.has(record.id));
  const marks = [
    record.isArchived && statuses.record.archived,
    record.pendingChangeId && statuses.change.queued,
    hasFailed && statuses.change.failed,
  ].filter(Boolean);
  if (marks.length + Children.toArray(children).length === 0) return null;
  return (
    <Row isWrapping style={[styles.pills, style]}>
      {children}
      {marks.map((mark) => (
        <Pill key={mark.label} {...mark} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: spacing.tiny },
});
