import { useNavigation } from "@react-navigation/native";
import { useShallow } from "zustand/react/shallow";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import MenuRow from "../../components/MenuRow.js";
import ProgressBar from "../../components/ProgressBar.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { useHasAdminAccess } from "./useHasAdminAccess.js";

// A lot comes first, because a coffee's recipe needs one.
const RECORD_STEPS = [
  {
    title: "Add a green lot",
    icon: "leaf-outline",
    routeName: "LotEditor",
    isDone: ({ lots }) => lots.list.length > 0,
  },
  {
    title: "Add a coffee to sell",
    icon: "pricetag-outline",
    routeName: "CoffeeEditor",
    isDone: ({ products }) => products.list.length > 0,
  },
  {
    title: "Add a customer",
    icon: "storefront-outline",
    routeName: "CustomerEditor",
    isDone: ({ customers }) => customers.list.length > 0,
  },
];

const TEAM_STEP = {
  title: "Invite a teammate",
  icon: "person-add-outline",
  routeName: "Invitation",
  isDone: ({ users }) => users.list.length > 1,
};

/** Shown until the roastery has a product, a customer and a lot. */
export default function FirstRunList() {
  const navigation = useNavigation();
  const steps = useHasAdminAccess()
    ? [...RECORD_STEPS, TEAM_STEP]
    : RECORD_STEPS;
  const doneSteps = useWorkspace(
    useShallow(({ tables }) => steps.filter((step) => step.isDone(tables))),
  );
  // A one-person roastery never completes TEAM_STEP.
  if (RECORD_STEPS.every((step) => doneSteps.includes(step))) return null;

  return (
    <Card
      title="Set up your roastery"
      accessory={
        <AppText variant="secondary">
          {doneSteps.length} of {steps.length}
        </AppText>
      }
    >
      <ProgressBar label="Setup" fraction={doneSteps.length / steps.length} />
      <DividedList>
        {steps.map((step) => (
          <MenuRow
            key={step.routeName}
            title={step.title}
            icon={step.icon}
            routeName={step.routeName}
            {...(doneSteps.includes(step) && {
              icon: "checkmark",
              tone: "green",
              subtitle: "Done",
            })}
          />
        ))}
      </DividedList>
      <Button
        label="Start from a spreadsheet"
        icon="cloud-upload-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate("Import")}
      />
    </Card>
  );
}
