import { getLooseKg } from "@drumside/domain/shelf/bags.js";
import { getBatchOrigin } from "@drumside/domain/shelf/batch.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { presets } from "../../../theme/index.js";
import MixSheet from "../blends/MixSheet.js";
import OpeningBatchSheet from "../OpeningBatchSheet.js";
import ShelfChangeSheet from "./ShelfChangeSheet.js";

export default function BatchButtons({ batch }) {
  const navigation = useNavigation();
  const openSheet = useSheet();
  const batchId = batch.id;
  const buttonProps = {
    variant: "secondary",
    isCompact: true,
    style: presets.grow,
  };

  const openCorrection = {
    roasted: () => navigation.navigate("RoastEditor", { batchId }),
    mixed: () => openSheet(MixSheet, { batchId }),
    opened: () => openSheet(OpeningBatchSheet, { batchId }),
  }[getBatchOrigin(batch)];
  const openShelfChange = (commandName) =>
    openSheet(ShelfChangeSheet, { commandName, batchId });

  return (
    <Row isWrapping>
      <Button {...buttonProps} label="Correct" onPress={openCorrection} />
      {!batch.isRejected && (
        <Button
          {...buttonProps}
          label="Weigh"
          onPress={() => openShelfChange("countBatch")}
        />
      )}
      {isPositive(getLooseKg(batch)) && (
        <Button
          {...buttonProps}
          label="Write off"
          variant="danger"
          onPress={() => openShelfChange("writeOffBatch")}
        />
      )}
    </Row>
  );
}
