import {
  listBlendOrigins,
  listMixes,
  sumOriginLots,
} from "@drumside/domain/trace/lineage.js";
import { StyleSheet, View } from "react-native";
import ListRow from "../../../components/ListRow.js";
import RowsCard from "../../../components/RowsCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { spacing } from "../../../theme/index.js";
import BatchLinkRow from "../BatchLinkRow.js";
import BatchPills from "../BatchPills.js";
import LossPill from "../LossPill.js";
import LotLinkRow from "../LotLinkRow.js";
import { useLineage } from "./useLineage.js";

function LinkRow({ batch, kg, mode }) {
  const { formatWeight } = useFormat();
  if (!batch) {
    return (
      <ListRow
        title="An older batch"
        subtitle="It needs a connection"
        value={formatWeight(kg)}
      />
    );
  }
  return (
    <BatchLinkRow batch={batch} kg={kg} mode={mode}>
      <View style={styles.pills}>
        <BatchPills batch={batch}>
          {batch.greenKg !== null && <LossPill roast={batch} />}
        </BatchPills>
      </View>
    </BatchLinkRow>
  );
}

/** The batches and lots that a blend came from, and the blends that `batch` went into. */
export default function LineageCards({ batch, mode }) {
  const records = useLineage(batch.id);
  const origins = listBlendOrigins(records, batch);
  const isPartial = origins.some(({ lots }) => lots.length === 0);
  const renderLink = ({ batchId, kg }) => (
    <LinkRow
      key={batchId}
      batch={records.get("roastedStock", batchId)}
      kg={kg}
      mode={mode}
    />
  );
  return (
    <>
      <RowsCard title="Mixed from" items={batch.parts} renderRow={renderLink} />
      <RowsCard
        title="Lots in this blend"
        hint={
          isPartial
            ? "By roasted weight. The lots of some parts are not known here."
            : "By roasted weight."
        }
        items={sumOriginLots(origins)}
        renderRow={(share) => <LotLinkRow key={share.lotId} {...share} />}
      />
      <RowsCard
        title="Mixed into"
        items={listMixes(records, batch.id)}
        renderRow={renderLink}
      />
    </>
  );
}

const styles = StyleSheet.create({ pills: { marginTop: spacing.tiny } });
