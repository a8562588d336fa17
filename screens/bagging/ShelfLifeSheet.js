import { updateProduct } from "@drumside/domain/products/product.js";
import FormSheet from "../../components/form/FormSheet.js";
import { ShelfLifeField } from "../../components/records/ProductBagFields.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useRecord } from "../../hooks/useRecords.js";

export default function ShelfLifeSheet({ productId, onClose }) {
  const { name, shelfLifeDays } = useRecord("products", productId);
  const form = useCommandForm({
    command: updateProduct,
    defaultValues: { id: productId, shelfLifeDays },
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={name}
      submitLabel="Save shelf life"
      onClose={onClose}
    >
      <ShelfLifeField autoFocus />
    </FormSheet>
  );
}
