import { SUPPLIER_FORM } from "../../components/records/supplierForm.js";
import EditorScreen from "../backOffice/editors/EditorScreen.js";

export default function SupplierEditorScreen({ route }) {
  return (
    <EditorScreen
      definition={SUPPLIER_FORM}
      recordId={route.params?.supplierId}
    />
  );
}
