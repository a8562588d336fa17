import { useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button.js";
import PickerField from "../../components/form/PickerField.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import { colors, presets, spacing, tones } from "../../theme/index.js";

/**
 * An editable list of `{lotId, ...}` items. `renderAmount(itemName, style)`
 * renders an item's other field, and `defaultItem` is its initial value.
 * `renderFooter(itemName)` can add a line under each item.
 */
export default function LotListField({
  name,
  defaultItem,
  renderAmount,
  renderFooter,
}) {
  const lotPicker = useRecordPicker("lots");
  const { fields, append, remove } = useFieldArray({ name });

  async function addLot() {
    const lot = await lotPicker.pickItem();
    if (lot) append({ lotId: lot.id, ...defaultItem });
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Row
          key={id}
          role="group"
          aria-label={`Lot ${index + 1}`}
          align="flex-start"
          isWrapping
          style={index > 0 && styles.divided}
        >
          <PickerField
            name={`${name}.${index}.lotId`}
            label="Lot"
            placeholder="Choose"
            picker={lotPicker}
            style={styles.lot}
          />
          <Row gap={0} align="flex-start" style={styles.amount}>
            {renderAmount(`${name}.${index}`, presets.fill)}
            <IconButton
              isFlat
              icon="trash-outline"
              label={`Remove lot ${index + 1}`}
              color={colors.danger}
              onPress={() => remove(index)}
              style={styles.remove}
            />
          </Row>
          {renderFooter && (
            <View style={styles.footer}>
              {renderFooter(`${name}.${index}`)}
            </View>
          )}
        </Row>
      ))}
      <Button
        label="Add a lot"
        icon="add"
        variant="secondary"
        isCompact
        onPress={addLot}
      />
    </>
  );
}

const styles = StyleSheet.create({
  divided: {
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: tones.violet.border,
  },
  lot: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
  amount: { flexGrow: 1, flexShrink: 1, flexBasis: 144 },
  footer: { flexBasis: "100%" },
  // Centers the button on the input, below the field's label.
  remove: { marginTop: 28, marginRight: -spacing.gap },
});
