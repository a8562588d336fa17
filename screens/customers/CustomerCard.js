import { describeRhythm } from "@drumside/domain/customers/orderingRhythm.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import ProfileHeader from "../../components/ProfileHeader.js";
import RecordPills from "../../components/RecordPills.js";
import { tones } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";

function CustomerCard({ item: customer }) {
  const navigation = useNavigation();
  const { id: customerId, name, code, address, rhythm } = customer;
  return (
    <Card onPress={() => navigation.navigate("CustomerDetail", { customerId })}>
      <ProfileHeader name={name} subtitle={joinDetails(code, address)}>
        {rhythm && (
          <AppText variant="label" color={tones.amber.text}>
            {describeRhythm(rhythm)}
          </AppText>
        )}
        <RecordPills record={customer} />
      </ProfileHeader>
    </Card>
  );
}

export default memo(CustomerCard);
