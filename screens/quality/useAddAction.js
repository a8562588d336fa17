import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { useNavigation } from "@react-navigation/native";
import NewRecordSheet from "../../components/records/NewRecordSheet.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useSheet } from "../../hooks/useSheet.js";
import { ANALYSIS_FORM } from "../backOffice/editors/analysisForm.js";

/** The `{label, onPress}` that enters one of "cuppings" or "analyses", of `lotId` if given. */
export function useAddAction(kind, lotId) {
  const navigation = useNavigation();
  const openSheet = useSheet();
  const { today } = useFormat();
  const noun = RECORD_NOUNS[kind];

  function openForm() {
    if (kind === "cuppings") {
      navigation.navigate("CuppingSessionEditor", { lotId });
    } else {
      openSheet(NewRecordSheet, {
        definition: ANALYSIS_FORM,
        noun,
        initialFields: { lotId, date: today },
      });
    }
  }

  return { label: `New ${noun}`, onPress: openForm };
}
