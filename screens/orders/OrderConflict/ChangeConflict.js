import { findCurrentVersion } from "@drumside/domain/orders/orderVersions.js";
import {
  findReplacementConflict,
  mergeContents,
} from "@drumside/domain/orders/replacement.js";
import { reviseConfirmedOrder } from "@drumside/domain/orders/reviseCommand.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "../../../components/Button.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import ClashCards from "./ClashCards.js";
import ConflictLayout from "./ConflictLayout.js";
import OrderVersionCard from "./OrderVersionCard.js";

function ClashChoices({ original, current, change }) {
  const navigation = useNavigation();
  const engine = useEngine();
  const records = useRecordSet();
  const [choices, setChoices] = useState({});
  const mine = { ...original, ...change.payload };
  const { merged, clashes } = mergeContents(records, original, mine, choices);
  const blocker = findReplacementConflict(records, original);

  async function reapplyChange() {
    const fields = { ...change.payload, ...merged, id: current.id };
    await engine.replaceChange(change.clientId, reviseConfirmedOrder, fields);
    navigation.goBack();
  }

  return (
    <ConflictLayout
      order={current}
      change={change}
      advice={blocker ?? "Your changes conflict. Choose which one stays."}
      followers={engine.listDependants([change])}
      mainButton={
        !blocker && (
          <Button
            label="Reapply my version"
            disabled={!clashes.every(({ key }) => choices[key])}
            onPress={reapplyChange}
          />
        )
      }
    >
      {!blocker && (
        <ClashCards clashes={clashes} choices={choices} onChange={setChoices} />
      )}
      <OrderVersionCard title="Current version" order={current} />
    </ConflictLayout>
  );
}

/** Two changes to the same line of the confirmed order `original`. */
export default function ChangeConflict({ original, change }) {
  const current = findCurrentVersion(useRecordSet(), original);
  // A choice is about the version that was shown, so a new one asks again.
  return (
    <ClashChoices
      key={current.id}
      original={original}
      current={current}
      change={change}
    />
  );
}
