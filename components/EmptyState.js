import { StyleSheet } from "react-native";
import { colors, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Button from "./Button.js";
import Column from "./Column.js";
import IconTile from "./IconTile.js";

/** `action` and `secondaryAction` hold the props of Buttons. */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}) {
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
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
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
