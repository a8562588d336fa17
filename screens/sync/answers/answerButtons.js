import CancelAnywayButton from "./CancelAnywayButton.js";
import ConfirmAnywayButton from "./ConfirmAnywayButton.js";
import CurrentOrderButton from "./CurrentOrderButton.js";
import ReapplyButton from "./ReapplyButton.js";
import UseExistingButton from "./UseExistingButton.js";

/** By error code, the button that answers a refusal which is a question. */
export const ANSWER_BUTTONS = {
  duplicate_code: UseExistingButton,
  follow_up_started: CurrentOrderButton,
  order_not_replaceable: CurrentOrderButton,
  order_replaced: CurrentOrderButton,
  packed_differently: CurrentOrderButton,
  order_state_changed: CancelAnywayButton,
  version_conflict: ReapplyButton,
  delivery_not_due: ConfirmAnywayButton,
};
