import { computeScore } from "@drumside/domain/quality/cuppingForms.js";
import { MAX_SESSION_SAMPLES } from "@drumside/domain/quality/cuppingSession.js";
import { useWatch } from "react-hook-form";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { colors } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import RunningScore from "./RunningScore.js";

/**
 * Moves between samples from the footer. The form keeps its scroll position, so
 * a cupper can score one attribute across the whole table.
 */
export default function SamplePager({ index, onSelect, onAdd }) {
  const [form, samples] = useWatch({ name: ["form", "samples"] });
  const sample = samples[index];
  const lot = useRecord("lots", sample?.lotId);
  if (!sample) return null;
  return (
    <Row>
      <IconButton
        isRepeatable
        icon="chevron-back"
        label="Previous sample"
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <RunningScore
        caption={joinDetails(`${index + 1} of ${samples.length}`, lot?.code)}
        score={
          form === "plain" ? sample.score : computeScore({ ...sample, form })
        }
      />
      {index < samples.length - 1 ? (
        <IconButton
          isRepeatable
          icon="chevron-forward"
          label="Next sample"
          onPress={() => onSelect(index + 1)}
        />
      ) : (
        <IconButton
          icon="add"
          label="Add a sample"
          color={colors.primary}
          disabled={samples.length === MAX_SESSION_SAMPLES}
          onPress={onAdd}
        />
      )}
    </Row>
  );
}
