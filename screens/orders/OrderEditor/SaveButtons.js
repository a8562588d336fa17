import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { presets } from "../../../theme/index.js";

/** The two ways to save a new order. `form` is from useOrderForm. */
export default function SaveButtons({ form }) {
  return (
    <Row gap={10} align="stretch">
      <Button
        isCompact
        label="Save draft"
        variant="secondary"
        onPress={form.submit}
      />
      <Button
        isCompact
        label="Save and confirm"
        onPress={form.submitConfirmed}
        style={presets.fill}
      />
    </Row>
  );
}
