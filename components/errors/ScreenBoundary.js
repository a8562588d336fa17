import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors } from "../../theme/index.js";
import Button from "../Button.js";
import Column from "../Column.js";
import EmptyState from "../EmptyState.js";
import CornerGlow from "../screen/CornerGlow.js";
import ReportingBoundary from "./ReportingBoundary.js";
import RetryButtons, { describeKeptWork } from "./RetryButtons.js";

// It reads no records, because one of them may have caused the error.
function ScreenError({ onRetry, onStartAgain }) {
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <CornerGlow />
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="This screen could not be shown"
        message={describeKeptWork(Boolean(onStartAgain))}
      />
      <Column style={styles.actions}>
        <RetryButtons onRetry={onRetry} onStartAgain={onStartAgain} />
        {navigation.canGoBack() && (
          <Button
            label="Go back"
            variant="secondary"
            onPress={navigation.goBack}
          />
        )}
      </Column>
    </View>
  );
}

/** An error takes down only its own screen. */
export default function ScreenBoundary({ children }) {
  return (
    <ReportingBoundary
      renderFallback={(retry, startAgain) => (
        <ScreenError onRetry={retry} onStartAgain={startAgain} />
      )}
    >
      {children}
    </ReportingBoundary>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.page,
  },
  actions: { width: "80%", maxWidth: 280 },
});
