import { ActivityIndicator, StyleSheet } from "react-native";
import { useIsOffline } from "../hooks/useWorkspace.js";
import { colors } from "../theme/index.js";
import EmptyState from "./EmptyState.js";

/** The loading and error states of a useServerQuery; `children(data)` otherwise. */
export default function QueryResult({ query, children }) {
  const isOffline = useIsOffline();
  if (query.isError) {
    return (
      <EmptyState
        icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
        tone="amber"
        title={
          isOffline ? "This needs a connection" : "This could not be loaded"
        }
        message={
          isOffline ? "It loads once you are back online." : query.error.message
        }
        action={{
          label: "Try again",
          variant: "secondary",
          onPress: query.refetch,
        }}
      />
    );
  }
  if (query.isPending) {
    return (
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label="Loading"
        style={styles.spinner}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: 48 },
});
