import { useWatch } from "react-hook-form";
import SegmentField from "../../../components/form/SegmentField.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { describeRoastQuestion } from "../describeRoastQuestion.js";

/** Asks for the day of an overdue load, and where the roast came among `events`. */
export default function RoastTimeField({ timing }) {
  const { overdueDate, events, storedAnswer } = timing;
  const format = useFormat();
  const roastDate = useWatch({ name: "roastDate" });
  const dates = new Set([overdueDate, roastDate ?? format.today, format.today]);
  return (
    <>
      {overdueDate && (
        <SegmentField
          name="roastDate"
          label="On which day was it roasted?"
          options={[...dates].sort().map((value) => ({
            value,
            label: format.formatDate(value),
          }))}
        />
      )}
      {events.length > 0 && (
        <SegmentField
          name="answer"
          fallbackValue={storedAnswer}
          canWrap={events.length > 1}
          {...describeRoastQuestion(events, format)}
        />
      )}
    </>
  );
}
