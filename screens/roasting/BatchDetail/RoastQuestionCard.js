import { correctBlend } from "@drumside/domain/blending/blendCommands.js";
import { toMixBounds } from "@drumside/domain/blending/mixTime.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import {
  getAnswerBounds,
  listDecisiveEvents,
} from "@drumside/domain/roasting/roastQuestion.js";
import { getBatchOrigin } from "@drumside/domain/shelf/batch.js";
import { useNavigation } from "@react-navigation/native";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import { presets } from "../../../theme/index.js";
import { describeRoastQuestion } from "../describeRoastQuestion.js";

/** The question about the time of a roast or a mix that came up after it was recorded. */
export default function RoastQuestionCard({ batch }) {
  const navigation = useNavigation();
  const engine = useEngine();
  const format = useFormat();
  const events = listDecisiveEvents(useRecordSet(), batch, useRoastery());
  if (events.length === 0) return null;
  const isMix = getBatchOrigin(batch) === "mixed";
  const { label, options } = describeRoastQuestion(events, format, isMix);

  async function submitAnswer(answer) {
    const bounds = getAnswerBounds(batch, events, answer);
    try {
      await engine.submitChange(isMix ? correctBlend : correctRoast, {
        id: batch.id,
        ...(isMix ? toMixBounds(bounds) : bounds),
      });
      showToast("Answer saved");
    } catch (error) {
      if (error.code !== "negative_stock") throw error;
      // Only the form can offer to correct a lot whose books are short.
      navigation.navigate("RoastEditor", { batchId: batch.id });
      showToast(error.message);
    }
  }

  return (
    <Card title="Question">
      <AppText>{label}</AppText>
      <Row isWrapping>
        {options.map((option) => (
          <Button
            key={option.value}
            label={option.label}
            variant="secondary"
            isCompact
            onPress={() => submitAnswer(option.value)}
            style={[presets.grow, presets.shrink]}
          />
        ))}
      </Row>
    </Card>
  );
}
