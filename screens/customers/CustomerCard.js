import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import Card from "../../components/Card.js";
import ProfileHeader from "../../components/ProfileHeader.js";
import RecordPills from "../../components/RecordPills.js";
import { joinDetails } from "../../utils/joinDetails.js";

function CustomerCard({ item: customer }) {
  const navigation = useNavigation();
  const { id: customerId, name, code, address } = customer;
  return (
    <Card onPress={() => navigation.navigate("CustomerDetail", { customerId })}>
      <ProfileHeader name={name} subtitle={joinDetails(code, address)}>
        <RecordPills record={customer} />
      </ProfileHeader>
    </Card>
  );
}

export default memo(CustomerCard);
