import MenuRow from "../../components/MenuRow.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { joinDetails } from "../../utils/joinDetails.js";

export default function LotLinkRow({ lotId, kg, detail }) {
  const { formatWeight } = useFormat();
  const lot = useRecord("lots", lotId);
  return (
    <MenuRow
      title={lot?.code}
      subtitle={detail ?? joinDetails(lot?.origin, lot?.producer)}
      value={formatWeight(kg)}
      routeName="LotDetail"
      params={{ lotId }}
    />
  );
}
