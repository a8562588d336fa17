import { groupSessions } from "@drumside/domain/quality/groupSessions.js";
import { useMemo } from "react";
import EmptyState from "../../components/EmptyState.js";
import RecordList from "../../components/RecordList.js";
import RefreshButton from "../../components/RefreshButton.js";
import StackScreen from "../../components/screen/StackScreen.js";
import Segments from "../../components/Segments.js";
import { useRouteChoice } from "../../hooks/useRouteChoice.js";
import { listOptions } from "../../utils/listOptions.js";
import AnalysisCard from "./AnalysisCard.js";
import LotFilter from "./LotFilter.js";
import SessionCard from "./SessionCard.js";
import { useAddAction } from "./useAddAction.js";
import { useQualityRecords } from "./useQualityRecords.js";

const SEGMENTS = {
  cuppings: {
    label: "Cuppings",
    icon: "cafe-outline",
    ItemComponent: SessionCard,
  },
  analyses: {
    label: "Analyses",
    icon: "flask-outline",
    ItemComponent: AnalysisCard,
  },
};

export default function QualityScreen({ navigation, route }) {
  const lotId = route.params?.lotId;
  const [kind, setKind] = useRouteChoice("kind", Object.keys(SEGMENTS));
  const records = useQualityRecords(kind, lotId);
  const addAction = useAddAction(kind, lotId);
  const items = useMemo(
    () => (kind === "cuppings" ? groupSessions(records) : records),
    [kind, records],
  );

  return (
    <StackScreen
      title="Quality"
      hasOwnScroll
      addAction={addAction}
      headerAction={<RefreshButton />}
      toolbar={
        <>
          <Segments
            label="Kind of record"
            options={listOptions(SEGMENTS)}
            value={kind}
            onChange={setKind}
          />
          <LotFilter
            lotId={lotId}
            onChange={(value) => navigation.setParams({ lotId: value })}
          />
        </>
      }
    >
      <RecordList
        key={`${kind} ${lotId}`}
        items={items}
        ItemComponent={SEGMENTS[kind].ItemComponent}
        empty={
          <EmptyState
            icon={SEGMENTS[kind].icon}
            title={lotId ? `No ${kind} of this lot` : `No ${kind} yet`}
            message="Results appear here, and on each lot."
            action={{ ...addAction, label: "Add the first", icon: "add" }}
            secondaryAction={{
              label: "Import a list",
              onPress: () => navigation.navigate("Import", { kind }),
            }}
          />
        }
      />
    </StackScreen>
  );
}
