import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import AppText from "../../components/AppText.js";
import BrandMark from "../../components/BrandMark.js";
import Column from "../../components/Column.js";
import { colors, gradients, spacing } from "../../theme/index.js";

export default function LaunchScreen({ title, message, children }) {
  return (
    <LinearGradient colors={gradients.launch} style={styles.screen}>
      <StatusBar style="light" />
      <BrandMark size={112} />
      {title && (
        <AppText
          variant="tabTitle"
          role="heading"
          color={colors.onPrimary}
          align="center"
        >
          {title}
        </AppText>
      )}
      {message && (
        <AppText role="status" color={colors.onPrimary} align="center">
          {message}
        </AppText>
      )}
      {children && <Column style={styles.actions}>{children}</Column>}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.card,
    padding: 32,
  },
  actions: { width: "100%", maxWidth: 280 },
});
