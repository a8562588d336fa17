import { acceptPlan } from "@drumside/domain/planning/acceptPlan.js";
import { countPlanLoads } from "@drumside/domain/planning/plan.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../../components/Button.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { usePlan } from "./usePlan.js";

export default function AcceptPlanButton({ dueBy, onShowRoasts }) {
  const engine = useEngine();
  const { today } = useFormat();
  const plan = usePlan(dueBy);
  const loadCount = countPlanLoads(plan);
  const hasMixes = plan.some(({ components }) => components.length > 0);

  async function submitPlan() {
    await engine.submitChange(acceptPlan, { dueBy, roastDate: today });
    onShowRoasts();
  }

  if (loadCount === 0) {
    return (
      <Button
        label={hasMixes ? "See the roasts and mixes" : "See the roasts"}
        variant="secondary"
        onPress={onShowRoasts}
      />
    );
  }
  return (
    <Button
      label={`Plan ${formatCount(loadCount, "load")}`}
      icon="flame-outline"
      onPress={submitPlan}
    />
  );
}
