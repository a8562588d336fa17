import Button from "../../components/Button.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import { useRecords } from "../../hooks/useRecords.js";
import { presets } from "../../theme/index.js";

export default function LotFilter({ lotId, onChange }) {
  // Archived lots keep their quality history, so they are offered too.
  const picker = useRecordPicker("lots", { items: useRecords("lots") });

  async function pickLot() {
    const lot = await picker.pickItem();
    if (lot) onChange(lot.id);
  }

  return (
    <Row>
      <Button
        label={picker.getLabel(lotId) ?? "Filter by lot"}
        icon="funnel-outline"
        variant="secondary"
        isCompact
        onPress={pickLot}
        style={presets.fill}
      />
      {lotId && (
        <IconButton
          icon="close"
          label="Show all lots"
          onPress={() => onChange(undefined)}
        />
      )}
    </Row>
  );
}
