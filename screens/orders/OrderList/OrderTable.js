import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { isOrderOpen } from "@drumside/domain/orders/orderState.js";
import { useNavigation } from "@react-navigation/native";
import { use, useCallback, useMemo } from "react";
import { StyleSheet } from "react-native";
import SelectionMark from "../../../components/SelectionMark.js";
import {
  defineColumn,
  defineNumberColumn,
} from "../../../components/table/columns.js";
import Table from "../../../components/table/Table.js";
import Touchable from "../../../components/Touchable.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useWorkspace } from "../../../hooks/useWorkspace.js";
import { sizes } from "../../../theme/index.js";
import { describeOrderDay } from "../describeOrderDay.js";
import NextStepButton from "../NextStepButton.js";
import OrderPills from "../OrderPills.js";
import { OrderSelectionContext } from "./useOrderSelection.js";

function SelectionCell({ record: order }) {
  const { selectedIds, toggleId } = use(OrderSelectionContext);
  const isSelected = selectedIds.has(order.id);
  if (!isOrderOpen(order)) return null;
  return (
    <Touchable
      role="checkbox"
      aria-label={`Select ${getOrderTitle(order)}`}
      aria-checked={isSelected}
      isRepeatable
      onPress={() => toggleId(order.id)}
      style={styles.checkbox}
    >
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

function NextStepCell({ record: order }) {
  if (!isOrderOpen(order)) return null;
  return <NextStepButton order={order} variant="secondary" isCompact />;
}

const PillsCell = ({ record }) => <OrderPills order={record} />;

const LAYOUT = {
  pillsWidth: 222,
  leadingCell: { Component: SelectionCell, width: sizes.touchTarget },
  trailingCell: { Component: NextStepCell, width: 196 },
};

function createColumns(format, customers) {
  return [
    defineColumn("Number", getOrderTitle, { flex: 1.3 }),
    defineColumn(
      "Customer",
      ({ customerId }) => customers.byId.get(customerId)?.name ?? null,
      { flex: 2 },
    ),
    defineColumn("Date", ({ dueDate, createdAt }) => dueDate ?? createdAt, {
      flex: 1.7,
      formatValue: (_, order) => describeOrderDay(order, format),
    }),
    defineNumberColumn("Total", ({ netTotal }) => netTotal, format.formatMoney),
  ];
}

export default function OrderTable({ orders, empty }) {
  const navigation = useNavigation();
  const format = useFormat();
  const customers = useWorkspace(({ tables }) => tables.customers);
  const columns = useMemo(
    () => createColumns(format, customers),
    [format, customers],
  );
  const openOrder = useCallback(
    ({ id }) => navigation.navigate("OrderDetail", { orderId: id }),
    [navigation],
  );
  return (
    <Table
      {...LAYOUT}
      rows={orders}
      columns={columns}
      Pills={PillsCell}
      empty={empty}
      onRowPress={openOrder}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
  },
});
