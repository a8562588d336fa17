import { getContractBalance } from "@drumside/domain/buying/contractBalance.js";
import { formatTypedPrice } from "@drumside/domain/costing/typedPrice.js";
import { useCallback } from "react";
import {
  defineColumn,
  defineNumberColumn,
} from "../../components/table/columns.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { joinDetails } from "../../utils/joinDetails.js";
import ListScreen from "../backOffice/lists/ListScreen.js";

function buildLayout(records, format) {
  const getBalance = (contract) => getContractBalance(records, contract);
  const getSupplierName = ({ supplierId }) =>
    records.get("suppliers", supplierId).name;
  const formatBagsLeft = (bagCount, contract) =>
    `${bagCount} of ${contract.bagCount}`;
  return {
    columns: [
      defineColumn("Reference", ({ code }) => code),
      defineColumn("Coffee", ({ coffee }) => coffee, { flex: 1.8 }),
      defineColumn("Supplier", getSupplierName, { flex: 1.3 }),
      defineColumn("Draw by", ({ drawBy }) => drawBy, {
        formatValue: format.formatCalendarDate,
      }),
      defineNumberColumn(
        "Price",
        ({ costPerKg }) => costPerKg,
        (_, contract) => formatTypedPrice(contract, format),
      ),
      defineNumberColumn(
        "Bags left",
        (contract) => getBalance(contract).bags.undrawn,
        formatBagsLeft,
      ),
      defineNumberColumn(
        "Committed",
        (contract) => getBalance(contract).committed,
        format.formatMoney,
      ),
    ],
    describeCard: (contract) => ({
      title: contract.code,
      value: `${formatBagsLeft(getBalance(contract).bags.undrawn, contract)} left`,
      subtitle: joinDetails(contract.coffee, getSupplierName(contract)),
    }),
  };
}

export default function ContractTableScreen() {
  const records = useRecordSet();
  const createLayout = useCallback(
    ({ format }) => buildLayout(records, format),
    [records],
  );
  return (
    <ListScreen
      kind="contracts"
      title="Contracts"
      icon="document-text-outline"
      searchPlaceholder="Reference, coffee or supplier"
      createLayout={createLayout}
      addLabel="New contract"
      newRouteName="ContractEditor"
      recordRouteName="ContractDetail"
      idParam="contractId"
    />
  );
}
