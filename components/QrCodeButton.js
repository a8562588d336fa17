import { formatLabelCode } from "@drumside/domain/codes/labelCode.js";
import { getLabelKind } from "@drumside/domain/labels/labelContent.js";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useSheet } from "../hooks/useSheet.js";
import { spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Button from "./Button.js";
import IconButton from "./IconButton.js";
import PrintLabelsSheet from "./sheet/PrintLabelsSheet.js";
import Sheet from "./sheet/Sheet.js";

function QrCodeSheet({ type, record, title, onClose }) {
  const openSheet = useSheet();

  function openPrintSheet() {
    openSheet(PrintLabelsSheet, {
      kind: getLabelKind(type),
      ids: [record.id],
      title: "Print label",
    });
  }

  return (
    <Sheet
      title={title}
      onDismiss={onClose}
      footer={
        <Button
          label="Print label"
          icon="print-outline"
          variant="secondary"
          onPress={openPrintSheet}
        />
      }
    >
      <View
        accessible
        role="img"
        aria-label={`QR code of ${title}`}
        style={styles.code}
      >
        <QRCode
          value={formatLabelCode(type, record.code)}
          size={240}
          quietZone={spacing.card}
        />
      </View>
      <AppText variant="strong" align="center" selectable>
        {record.code}
      </AppText>
    </Sheet>
  );
}

/** A header button that shows the QR code of a lot, an order or a customer. */
export default function QrCodeButton({ type, record, title }) {
  const openSheet = useSheet();

  function showCode() {
    openSheet(QrCodeSheet, { type, record, title });
  }

  return (
    <IconButton
      icon="qr-code-outline"
      label="Show QR code"
      onPress={showCode}
    />
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: "center" },
});
