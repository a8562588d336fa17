import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import Notice from "../../components/Notice.js";
import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { presets, spacing, statuses } from "../../theme/index.js";
import ChangeLines from "./ChangeLines.js";
import ChangeTitle from "./ChangeTitle.js";
import FailedChangeActions from "./FailedChangeActions.js";

export default function ChangeCard({ item: change }) {
  const { formatTimestamp } = useFormat();
  const isHeldBack = ["failed", "blocked"].includes(change.state);
  return (
    <Card gap={spacing.small}>
      <Row>
        <Pill {...statuses.change[change.state]} />
        <AppText variant="secondary" align="right" style={presets.fill}>
          {formatTimestamp(change.queuedAt)}
        </AppText>
      </Row>
      <ChangeTitle change={change} />
      {isHeldBack && change.payload.lines && (
        <ChangeLines lines={change.payload.lines} />
      )}
      {change.payload.note && (
        <AppText variant="secondary" selectable>
          {change.payload.note}
        </AppText>
      )}
      {change.state === "blocked" && (
        <AppText variant="secondary">
          It builds on a change that failed.
        </AppText>
      )}
      {change.state === "failed" && (
        <>
          <Notice tone="red" message={change.error} />
          <FailedChangeActions change={change} />
        </>
      )}
    </Card>
  );
}
