import { StyleSheet } from "react-native";
import { colors, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Button from "./Button.js";
import Column from "./Column.js";
import IconTile from "./IconTile.js";

/** `action` holds the props of a Button that leads on. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <Column style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText
        color={colors.textSecondary}
        align="center"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    paddingHorizontal: spacing.page,
    paddingVertical: 40,
  },
  message: { maxWidth: 340 },
});
