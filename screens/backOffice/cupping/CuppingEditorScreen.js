import { updateCupping } from "@drumside/domain/quality/cupping.js";
import {
  computeScore,
  createInitialScores,
  hasChangedScores,
} from "@drumside/domain/quality/cuppingForms.js";
import { useFormState, useWatch } from "react-hook-form";
import EditorScreen from "../editors/EditorScreen.js";
import RunningScore from "./RunningScore.js";
import SampleFields from "./SampleFields.js";
import SessionFields from "./SessionFields.js";

function CuppingFields({ record }) {
  return (
    <>
      <SessionFields />
      <SampleFields cuppingForm={record.form} />
    </>
  );
}

const CUPPING_FORM = {
  update: updateCupping,
  emptyFields: {
    date: null,
    cupper: "",
    form: null,
    lotId: null,
    score: null,
    ...createInitialScores("plain"),
    notes: "",
  },
  Fields: CuppingFields,
};

function EditedScore() {
  const values = useWatch();
  const { defaultValues } = useFormState();
  const score = hasChangedScores(defaultValues, values)
    ? computeScore(values)
    : values.score;
  return <RunningScore caption="Total" score={score} />;
}

export default function CuppingEditorScreen({ route }) {
  return (
    <EditorScreen
      definition={CUPPING_FORM}
      recordId={route.params.cuppingId}
      summary={<EditedScore />}
    />
  );
}
