import { CUPPING_FORMS } from "@drumside/domain/quality/cuppingForms.js";
import { getSampleId } from "@drumside/domain/quality/cuppingSession.js";
import { useWatch } from "react-hook-form";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import FailureNotice from "../../../components/form/FailureNotice.js";
import FieldFrame from "../../../components/form/FieldFrame.js";
import FormScreen from "../../../components/form/FormScreen.js";
import IconButton from "../../../components/IconButton.js";
import Segments from "../../../components/Segments.js";
import { useOpenChange } from "../../../hooks/useWorkspace.js";
import { colors } from "../../../theme/index.js";
import { listOptions } from "../../../utils/listOptions.js";
import SampleFields from "./SampleFields.js";
import SamplePager from "./SamplePager.js";
import SessionFields from "./SessionFields.js";
import { useSessionForm } from "./useSessionForm.js";

export default function CuppingSessionEditorScreen({ navigation, route }) {
  const failedChange = useOpenChange(route.params?.changeId);
  const { form, activeIndex, activeKey, ...actions } = useSessionForm({
    firstLotId: route.params?.lotId,
    failedChange,
    onSaved: ({ payload }) =>
      navigation.replace("CuppingResult", {
        cuppingId: getSampleId(payload.id, 0),
      }),
  });
  const cuppingForm = useWatch({ control: form.control, name: "form" });

  return (
    <FormScreen
      form={form}
      title="New cupping"
      summary={
        <SamplePager
          index={activeIndex}
          onSelect={actions.setActiveIndex}
          onAdd={actions.addSample}
        />
      }
      submitLabel="Save cupping"
    >
      <FailureNotice change={failedChange} />
      <Card>
        <SessionFields />
        <FieldFrame label="Form">
          <Segments
            label="Form"
            options={listOptions(CUPPING_FORMS)}
            value={cuppingForm}
            onChange={actions.changeCuppingForm}
          />
        </FieldFrame>
      </Card>
      {activeKey ? (
        <Card
          title={`Sample ${activeIndex + 1}`}
          accessory={
            <IconButton
              isFlat
              icon="trash-outline"
              label="Remove this sample"
              color={colors.danger}
              onPress={actions.removeSample}
            />
          }
        >
          <SampleFields
            key={activeKey}
            cuppingForm={cuppingForm}
            prefix={`samples.${activeIndex}.`}
          />
        </Card>
      ) : (
        <Button
          label="Add a sample"
          icon="add"
          variant="secondary"
          onPress={actions.addSample}
        />
      )}
    </FormScreen>
  );
}
