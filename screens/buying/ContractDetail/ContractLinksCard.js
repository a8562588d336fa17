import { formatCount } from "@drumside/domain/values/formatCount.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import DividedList from "../../../components/DividedList.js";
import { listContactRows } from "../../../components/listContactRows.js";
import MenuRow from "../../../components/MenuRow.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { spacing } from "../../../theme/index.js";
import ForecastText from "../ForecastText.js";
import { useForecaster } from "../useForecaster.js";

export default function ContractLinksCard({ contract }) {
  const forecastLot = useForecaster();
  const lot = useRecord("lots", contract.lotId);
  const supplier = useRecord("suppliers", contract.supplierId);
  const { id: supplierId, name, leadTimeDays } = supplier;
  return (
    <Card>
      <DividedList>
        {lot && (
          <MenuRow
            icon="leaf-outline"
            title={lot.code}
            routeName="LotDetail"
            params={{ lotId: lot.id }}
          >
            <Column gap={spacing.tiny}>
              <ForecastText forecast={forecastLot(lot)} variant="secondary" />
            </Column>
          </MenuRow>
        )}
        <MenuRow
          icon="business-outline"
          title={name}
          subtitle={
            leadTimeDays === null
              ? "Add a lead time to be told when to call off"
              : `Delivers in ${formatCount(leadTimeDays, "day")}`
          }
          routeName="SupplierEditor"
          params={{ supplierId }}
        />
        {listContactRows(supplier)}
      </DividedList>
    </Card>
  );
}
