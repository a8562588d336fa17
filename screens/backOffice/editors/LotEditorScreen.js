import { LOT_FORM } from "../../../components/records/lotForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import LotLinkCard from "../../quality/LotLinkCard.js";
import EditorScreen from "./EditorScreen.js";

/** With the param `opensLot`, a new lot opens once it is saved. */
export default function LotEditorScreen({ navigation, route }) {
  const { lotId, code, opensLot } = route.params ?? {};
  const { today } = useFormat();
  const openLot = (id) => navigation.replace("LotDetail", { lotId: id });
  return (
    <EditorScreen
      definition={LOT_FORM}
      recordId={lotId}
      initialFields={{ code, arrivedAt: today }}
      renderExtras={({ id }) => <LotLinkCard lotId={id} />}
      onCreated={opensLot ? openLot : undefined}
    />
  );
}
