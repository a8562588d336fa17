import IconButton from "../../../components/IconButton.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import Segments from "../../../components/Segments.js";
import { useRouteChoice } from "../../../hooks/useRouteChoice.js";
import { listOptions } from "../../../utils/listOptions.js";
import NeedsALookButton from "../review/NeedsALookButton.js";
import AcceptPlanButton from "./AcceptPlanButton.js";
import DueDayPicker from "./DueDayPicker.js";
import PackingSlipButtons from "./PackingSlipButtons.js";
import PackSection from "./PackSection.js";
import PlanSection from "./PlanSection.js";
import RoastButtons from "./RoastButtons.js";
import RoastsSection from "./RoastsSection.js";
import ShelfButtons from "./ShelfButtons.js";
import ShelfSection from "./ShelfSection.js";
import { useDueBy } from "./useDueBy.js";

const SECTIONS = {
  plan: {
    label: "Plan",
    Content: PlanSection,
    Footer: AcceptPlanButton,
    hasDueDay: true,
  },
  roasts: { label: "Roasts", Content: RoastsSection, Footer: RoastButtons },
  shelf: { label: "Shelf", Content: ShelfSection, Footer: ShelfButtons },
  pack: {
    label: "Pack",
    Content: PackSection,
    Footer: PackingSlipButtons,
    hasDueDay: true,
  },
};

export default function RoastDayScreen({ navigation }) {
  const [sectionName, setSectionName] = useRouteChoice(
    "section",
    Object.keys(SECTIONS),
  );
  const [dueBy, setDueBy] = useDueBy();
  const { Content, Footer, hasDueDay } = SECTIONS[sectionName];
  return (
    <StackScreen
      title="Roast day"
      hasOwnScroll
      headerAction={
        <IconButton
          icon="cafe-outline"
          label="Coffees"
          onPress={() => navigation.navigate("Coffees")}
        />
      }
      toolbar={
        <>
          <Segments
            label="Section"
            options={listOptions(SECTIONS)}
            value={sectionName}
            onChange={setSectionName}
          />
          {hasDueDay ? (
            <DueDayPicker dueBy={dueBy} onChange={setDueBy} />
          ) : (
            <NeedsALookButton />
          )}
        </>
      }
      footer={
        <Footer dueBy={dueBy} onShowRoasts={() => setSectionName("roasts")} />
      }
    >
      <Content dueBy={dueBy} />
    </StackScreen>
  );
}
