import MenuCard from "../../../components/MenuCard.js";
import { CUSTOMER_FORM } from "../../../components/records/customerForm.js";
import EditorScreen from "./EditorScreen.js";

function renderDetailLink({ id }) {
  const link = {
    icon: "receipt-outline",
    title: "Orders and interactions",
    routeName: "CustomerDetail",
    params: { customerId: id },
  };
  return <MenuCard links={[link]} />;
}

export default function CustomerEditorScreen({ route }) {
  return (
    <EditorScreen
      definition={CUSTOMER_FORM}
      recordId={route.params?.customerId}
      renderExtras={renderDetailLink}
    />
  );
}
