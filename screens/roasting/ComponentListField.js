import { useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button.js";
import PickerField from "../../components/form/PickerField.js";
import RemoveButton from "../../components/RemoveButton.js";
import Row from "../../components/Row.js";
import { presets, spacing, tones } from "../../theme/index.js";

/**
 * An editable list of items whose `idField` is chosen with `picker`.
 * `renderAmount(itemName, style)` renders an item's other field, and `defaultItem`
 * is its initial value. `renderFooter(itemName)` can add a line under each item.
 */
export default function ComponentListField({
  name,
  idField,
  label,
  picker,
  defaultItem,
  renderAmount,
  renderFooter,
}) {
  const noun = label.toLowerCase();
  const { fields, append, remove } = useFieldArray({ name });

  async function addItem() {
    const record = await picker.pickItem();
    if (record) append({ [idField]: record.id, ...defaultItem });
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Row
          key={id}
          role="group"
          aria-label={`${label} ${index + 1}`}
          align="flex-start"
          isWrapping
          style={index > 0 && styles.divided}
        >
          <PickerField
            name={`${name}.${index}.${idField}`}
            label={label}
            placeholder="Choose"
            picker={picker}
            style={styles.picker}
          />
          <Row gap={0} align="flex-start" style={styles.amount}>
            {renderAmount(`${name}.${index}`, presets.fill)}
            <RemoveButton
              itemLabel={`${noun} ${index + 1}`}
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
        label={`Add a ${noun}`}
        icon="add"
        variant="secondary"
        isCompact
        onPress={addItem}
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
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
  amount: { flexGrow: 1, flexShrink: 1, flexBasis: 144 },
  footer: { flexBasis: "100%" },
  // Centers the button on the input, below the field's label.
  remove: { marginTop: 28, marginRight: -spacing.gap },
});
