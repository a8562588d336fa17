import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import { listContactRows } from "../../../components/listContactRows.js";
import ListRow from "../../../components/ListRow.js";
import RecordPills from "../../../components/RecordPills.js";
import Row from "../../../components/Row.js";
import { presets } from "../../../theme/index.js";

export default function ContactCard({ customer }) {
  const navigation = useNavigation();
  const { id: customerId, code, phone, email, address } = customer;
  return (
    <Card>
      <Row align="flex-start">
        <View style={presets.fill}>
          <AppText variant="overline">{code}</AppText>
          <AppText variant="cardTitle" role="heading">
            Contacts
          </AppText>
          <RecordPills record={customer} />
        </View>
        <Button
          label="Edit"
          icon="create-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate("CustomerEditor", { customerId })}
        />
      </Row>
      {phone || email || address ? (
        <DividedList>
          {listContactRows(customer)}
          {address && <ListRow icon="location-outline" title={address} />}
        </DividedList>
      ) : (
        <AppText variant="secondary">
          No phone, e-mail or address yet. Add them with Edit.
        </AppText>
      )}
    </Card>
  );
}
