import { useNavigation } from "@react-navigation/native";
import EmptyState from "../../components/EmptyState.js";
import NoResults from "../../components/NoResults.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRoastery } from "../../hooks/useWorkspace.js";

/** The empty inventory list. With lots and no search, the low-stock filter emptied it. */
export default function NoLots({ hasLots, isSearching }) {
  const navigation = useNavigation();
  const { formatWeight } = useFormat();
  const { lowStockKg } = useRoastery();
  if (!hasLots) {
    return (
      <EmptyState
        icon="leaf-outline"
        title="No green lots yet"
        message="The green coffee in your warehouse appears here."
        action={{
          label: "Add a lot",
          icon: "add",
          onPress: () => navigation.navigate("LotEditor"),
        }}
        secondaryAction={{
          label: "Import a list",
          onPress: () => navigation.navigate("Import", { kind: "lots" }),
        }}
      />
    );
  }
  if (isSearching) return <NoResults noun="lots" />;
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      tone="green"
      title="Nothing is running low"
      message={`Every lot has ${formatWeight(lowStockKg)} or more.`}
    />
  );
}
