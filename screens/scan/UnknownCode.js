import { parseScannedText } from "@drumside/domain/codes/labelCode.js";
import {
  describeUnknownCode,
  isValidCode,
} from "@drumside/domain/codes/resolveCode.js";
import { useNavigation } from "@react-navigation/native";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Column from "../../components/Column.js";
import Notice from "../../components/Notice.js";
import { spacing } from "../../theme/index.js";

const BATCH_NUMBER = /^B-\d/i;

export default function UnknownCode({ text, isLocalOnly }) {
  const navigation = useNavigation();
  const { type, code } = parseScannedText(text);
  const canBeLot = (type === null || type === "lot") && isValidCode(code);
  return (
    <>
      <Column role="alert" gap={spacing.tiny}>
        <Notice tone="amber" message={describeUnknownCode(text)} />
        {isLocalOnly && (
          <AppText variant="secondary">
            Only this device was searched. Try again when you are connected.
          </AppText>
        )}
      </Column>
      {(type === "batch" || BATCH_NUMBER.test(code)) && (
        <Button
          label="Find a batch by roast date"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate("FindBatch")}
        />
      )}
      {canBeLot && (
        <Button
          label="Add as a new lot"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() =>
            navigation.navigate("LotEditor", { code, opensLot: true })
          }
        />
      )}
    </>
  );
}
