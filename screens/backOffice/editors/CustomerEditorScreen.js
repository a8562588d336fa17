import MenuCard from "../../../components/MenuCard.js";
import Notice from "../../../components/Notice.js";
import { CUSTOMER_FORM } from "../../../components/records/customerForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import EditorScreen from "./EditorScreen.js";
import MergeCustomerButton from "./MergeCustomerButton.js";

function CustomerExtras({ customer }) {
  const link = {
    icon: "receipt-outline",
    title: "Orders and interactions",
    routeName: "CustomerDetail",
    params: { customerId: customer.id },
  };
  return (
    <>
      <MenuCard links={[link]} />
      {!customer.mergedIntoId && <MergeCustomerButton customer={customer} />}
    </>
  );
}

export default function CustomerEditorScreen({ route }) {
  const customerId = route.params?.customerId;
  const customer = useRecord("customers", customerId);
  const kept = useRecord("customers", customer?.mergedIntoId);
  return (
    <EditorScreen
      definition={CUSTOMER_FORM}
      recordId={customerId}
      summary={
        kept && (
          <Notice
            icon="git-merge-outline"
            message={`Merged into ${kept.name} (${kept.code}), which this code now opens.`}
          />
        )
      }
      renderExtras={(record) => <CustomerExtras customer={record} />}
    />
  );
}
