import CancelAnywayButton from "./CancelAnywayButton.js";
import ReapplyButton from "./ReapplyButton.js";
import UseExistingButton from "./UseExistingButton.js";

/** By error code, the button that answers a refusal which is a question. */
export const ANSWER_BUTTONS = {
  duplicate_code: UseExistingButton,
  order_replaced: CancelAnywayButton,
  order_state_changed: CancelAnywayButton,
  version_conflict: ReapplyButton,
};
