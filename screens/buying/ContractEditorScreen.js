import { useRecord } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import EditorScreen from "../backOffice/editors/EditorScreen.js";
import { CONTRACT_FORM } from "./contractForm.js";

/** With the param `lotId`, a new contract is for more of that lot. */
export default function ContractEditorScreen({ navigation, route }) {
  const { contractId, lotId } = route.params ?? {};
  const { weightUnit } = useRoastery();
  const lot = useRecord("lots", lotId);
  const initialFields = {
    priceBasis: weightUnit,
    lotId: lot?.id,
    coffee: lot && [lot.origin, lot.producer].filter(Boolean).join(", "),
    bagWeightKg: lot?.bagWeightKg,
  };
  return (
    <EditorScreen
      definition={CONTRACT_FORM}
      recordId={contractId}
      initialFields={initialFields}
      onCreated={(id) =>
        navigation.replace("ContractDetail", { contractId: id })
      }
    />
  );
}
