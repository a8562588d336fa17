import Card from "../../../components/Card.js";
import ProgressSteps from "../../../components/ProgressSteps.js";
import StackScreen from "../../../components/screen/StackScreen.js";

const STEPS = [
  { label: "File", icon: "document-outline" },
  { label: "Check", icon: "search-outline" },
  { label: "Done", icon: "checkmark" },
];

/** The frame of the steps of one import. `step` is the label of the current one. */
export default function StepScreen({ subject, step, footer, children }) {
  const index = STEPS.findIndex(({ label }) => label === step);
  return (
    <StackScreen
      title={`Import ${subject.title.toLowerCase()}`}
      footer={footer}
    >
      <Card>
        <ProgressSteps
          label={`Step ${index + 1} of ${STEPS.length}`}
          steps={STEPS}
          currentIndex={index}
        />
      </Card>
      {children}
    </StackScreen>
  );
}
