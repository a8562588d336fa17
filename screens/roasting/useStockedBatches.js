import { isPositive } from "@drumside/domain/values/decimal.js";
import { useRecordsWhere } from "../../hooks/useRecords.js";

const hasStock = ({ onHandKg }) => isPositive(onHandKg);

export const useStockedBatches = () =>
  useRecordsWhere("roastedStock", hasStock, true);
