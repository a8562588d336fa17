import { lineSchema } from "@drumside/domain/orders/orderLines.js";
import { useWatch } from "react-hook-form";
import OrderTotal from "../OrderTotal.js";

export default function RunningTotal() {
  const lines = useWatch({ name: "lines" });
  return (
    <OrderTotal
      lines={lines.flatMap((line) => lineSchema.safeParse(line).data ?? [])}
    />
  );
}
