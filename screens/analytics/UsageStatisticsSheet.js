import { useState } from "react";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Notice from "../../components/Notice.js";
import Sheet from "../../components/sheet/Sheet.js";
import { useServices } from "../../hooks/useServices.js";
import { colors } from "../../theme/index.js";

const PERMISSION_NOTICES = {
  granted: {
    tone: "green",
    icon: "location-outline",
    message:
      "Your area is included. To stop that, turn off location for Drumside in your settings.",
  },
  denied: {
    tone: "slate",
    icon: "eye-off-outline",
    message:
      "Your area is left out. To include it, allow location for Drumside in your settings.",
  },
};

/** Says why Drumside asks for location. No other screen requests it. */
export default function UsageStatisticsSheet({ initialPermission, onClose }) {
  const { location, openSettings } = useServices();
  const [permission, setPermission] = useState(initialPermission);
  const notice = PERMISSION_NOTICES[permission];

  const shareButton = (
    <Button
      label="Include my area"
      icon="location-outline"
      onPress={async () => setPermission(await location.requestPermission())}
    />
  );
  const settingsButton = openSettings && (
    <Button
      label="Open settings"
      variant="secondary"
      onPress={async () => {
        await openSettings();
        onClose();
      }}
    />
  );

  return (
    <Sheet
      title="Usage statistics"
      icon="shield-checkmark-outline"
      onDismiss={onClose}
      footer={notice ? settingsButton : shareButton}
    >
      <AppText color={colors.textSecondary}>
        Drumside counts which screens are used each day. The counts hold nothing
        about you, your roastery or your records.
      </AppText>
      <AppText color={colors.textSecondary}>
        If you allow location, they include your area, rounded on this device to
        about 10&nbsp;km. It shows us where Drumside is used. Everything works
        the same without it.
      </AppText>
      {notice && <Notice {...notice} />}
    </Sheet>
  );
}
