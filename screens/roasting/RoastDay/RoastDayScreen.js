import { shiftDate } from "@drumside/domain/values/dates.js";
import { useState } from "react";
import IconButton from "../../../components/IconButton.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import Segments from "../../../components/Segments.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { listOptions } from "../../../utils/listOptions.js";
import AcceptPlanButton from "./AcceptPlanButton.js";
import DueDayChips from "./DueDayChips.js";
import PackingSlipButtons from "./PackingSlipButtons.js";
import PackSection from "./PackSection.js";
import PlanSection from "./PlanSection.js";
import RoastsSection, { RoastButtons } from "./RoastsSection.js";
import ShelfSection, { OpeningBatchButton } from "./ShelfSection.js";

const SECTIONS = {
  plan: {
    label: "Plan",
    Content: PlanSection,
    Footer: AcceptPlanButton,
    hasDueDay: true,
  },
  roasts: { label: "Roasts", Content: RoastsSection, Footer: RoastButtons },
  shelf: { label: "Shelf", Content: ShelfSection, Footer: OpeningBatchButton },
  pack: {
    label: "Pack",
    Content: PackSection,
    Footer: PackingSlipButtons,
    hasDueDay: true,
  },
};

export default function RoastDayScreen({ navigation }) {
  const [sectionName, setSectionName] = useState("plan");
  const [dayOffset, setDayOffset] = useState(0);
  const dueBy = shiftDate(useFormat().today, dayOffset);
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
          {hasDueDay && (
            <DueDayChips value={dayOffset} onChange={setDayOffset} />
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
