import { colors } from "../../theme/index.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import Sheet from "./Sheet.js";

export default function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = "Not now",
  isDestructive = true,
  onClose,
}) {
  return (
    <Sheet
      title={title}
      icon={icon}
      tone={isDestructive ? "red" : "violet"}
      onDismiss={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            onPress={() => onClose(true)}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={() => onClose(false)}
          />
        </>
      }
    >
      <AppText color={colors.textSecondary}>{message}</AppText>
    </Sheet>
  );
}
