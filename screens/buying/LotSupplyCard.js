import { isPositive } from "@drumside/domain/values/decimal.js";
import Card from "../../components/Card.js";
import PagedList from "../../components/PagedList.js";
import { useRecordsWhere } from "../../hooks/useRecords.js";
import ContractRow from "./ContractRow.js";
import ExpectedCard from "./ExpectedCard.js";
import ForecastText from "./ForecastText.js";
import { useForecaster } from "./useForecaster.js";

/** A lot's expected deliveries, when it runs out, and its contracts. */
export default function LotSupplyCard({ lot }) {
  const contracts = useRecordsWhere("contracts", "lotId", lot.id);
  const forecast = useForecaster()(lot);
  const activeContracts = contracts.filter(({ isArchived }) => !isArchived);
  const hasContent =
    isPositive(forecast.weeklyKg) || activeContracts.length > 0;
  return (
    <>
      <ExpectedCard contracts={contracts} />
      {hasContent && (
        <Card title="When it runs out">
          <ForecastText forecast={forecast} />
          {activeContracts.length > 0 && (
            <PagedList
              items={activeContracts}
              renderRow={(contract) => (
                <ContractRow key={contract.id} contract={contract} />
              )}
            />
          )}
        </Card>
      )}
    </>
  );
}
