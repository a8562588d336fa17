import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../components/AppText.js";
import Column from "../../components/Column.js";
import CornerGlow from "../../components/screen/CornerGlow.js";
import ScrollColumn from "../../components/screen/ScrollColumn.js";
import { colors, spacing } from "../../theme/index.js";

export default function SignInLayout({ title, introduction, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <CornerGlow />
      <ScrollColumn style={styles.content}>
        <Column gap={6} style={styles.heading}>
          <AppText variant="overline">Drumside</AppText>
          <AppText variant="hero" role="heading">
            {title}
          </AppText>
          <AppText color={colors.textSecondary}>{introduction}</AppText>
        </Column>
        {children}
      </ScrollColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.card, maxWidth: 460, paddingTop: 88 },
  heading: { marginBottom: spacing.small },
});
