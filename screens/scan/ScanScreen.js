import { getCodeKind } from "@drumside/domain/codes/resolveCode.js";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import CodeScanner from "../../components/scanner/CodeScanner.js";
import TabScreen from "../../components/screen/TabScreen.js";
import { presets, sizes } from "../../theme/index.js";
import { getDetailRoute } from "../../utils/detailRoutes.js";
import UnknownCode from "./UnknownCode.js";
import { useCodeLookup } from "./useCodeLookup.js";

function getScanRoute({ type, id }) {
  if (type === "product") {
    return { name: "ProductStock", params: { productId: id } };
  }
  const { name, params } = getDetailRoute(getCodeKind(type), id);
  const mode = type === "batch" ? "edit" : undefined;
  return { name, params: { ...params, mode } };
}

export default function ScanScreen({ navigation }) {
  const lookUpCode = useCodeLookup();
  const [unknownCode, setUnknownCode] = useState(null);
  useEffect(
    () => navigation.addListener("blur", () => setUnknownCode(null)),
    [navigation],
  );

  async function openRecord(text) {
    const { match, isLocalOnly } = await lookUpCode(text);
    // The user may have left during a slow lookup.
    if (!navigation.isFocused()) return false;
    if (!match) {
      setUnknownCode({ text, isLocalOnly });
      return false;
    }
    const { name, params } = getScanRoute(match);
    navigation.navigate(name, params);
    return true;
  }

  return (
    <TabScreen title="Scan">
      <KeyboardAwareScrollView
        bottomOffset={sizes.control}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <CodeScanner
          hint="Lot, order, customer or batch. Works offline."
          onScan={openRecord}
          style={[presets.column, styles.scanner]}
        >
          {unknownCode && <UnknownCode {...unknownCode} />}
        </CodeScanner>
      </KeyboardAwareScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // The padding clears the raised tab button.
  scanner: { flexGrow: 1, paddingBottom: 28 },
});
