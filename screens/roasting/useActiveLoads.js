import { useRecordsWhere } from "../../hooks/useRecords.js";

const isDone = ({ state }) => state === "done";

export const useActiveLoads = () =>
  useRecordsWhere("productionOrders", isDone, false);
