import { useNavigation } from "@react-navigation/native";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import PagedList from "../../../components/PagedList.js";
import Pill from "../../../components/Pill.js";
import Row from "../../../components/Row.js";
import ValueCard from "../../../components/ValueCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { spacing, statuses } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import OrderLinkRow from "../OrderLinkRow.js";

function describeDelivery({ batch, order, certainty }, customerCertainty) {
  return joinDetails(
    batch.number,
    statuses.fulfillment[order.fulfillment].label,
    order.status === "cancelled" && statuses.order.cancelled.label,
    certainty !== customerCertainty && statuses.certainty[certainty].label,
  );
}

export default function TracedCustomerCard({
  item: { customer, deliveries, certainty, kg },
}) {
  const navigation = useNavigation();
  const { formatWeight } = useFormat();
  const contacts = [customer.phone, customer.email, customer.address].filter(
    Boolean,
  );
  return (
    <ValueCard title={customer.name} value={formatWeight(kg)} gap={spacing.gap}>
      <Row>
        <Pill {...statuses.certainty[certainty]} />
      </Row>
      <AppText variant="secondary" selectable>
        {contacts.join("\n") || "No contact details"}
      </AppText>
      <PagedList
        items={deliveries}
        renderRow={(delivery, index) => (
          <OrderLinkRow
            key={index}
            order={delivery.order}
            subtitle={describeDelivery(delivery, certainty)}
            value={formatWeight(delivery.kg)}
          />
        )}
      />
      <Button
        label="Open the customer"
        variant="secondary"
        isCompact
        onPress={() =>
          navigation.navigate("CustomerDetail", { customerId: customer.id })
        }
      />
    </ValueCard>
  );
}
