import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import { statuses } from "../../theme/index.js";

/** Whether somebody named an order's batch, or the app assumed it. */
export default function AllocationPill({ isStated }) {
  return (
    <Row>
      <Pill {...statuses.allocation[isStated ? "stated" : "assumed"]} />
    </Row>
  );
}
