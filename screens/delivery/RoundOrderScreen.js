import { updateCustomer } from "@drumside/domain/customers/customer.js";
import {
  buildReorderInputs,
  listRounds,
} from "@drumside/domain/delivery/rounds.js";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import MissingRecordScreen from "../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useRecords } from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { colors, presets, spacing } from "../../theme/index.js";

function StopRow({ customers, index }) {
  const engine = useEngine();
  const { id, name, address } = customers[index];
  const moveStop = (step) =>
    engine.submitChanges(
      updateCustomer,
      buildReorderInputs(customers, id, index + step),
    );
  return (
    <Row gap={0}>
      <View style={[presets.fill, styles.text]}>
        <AppText variant="strong">
          {index + 1}. {name}
        </AppText>
        {Boolean(address) && <AppText variant="secondary">{address}</AppText>}
      </View>
      <IconButton
        isFlat
        icon="arrow-up"
        label={`Move ${name} earlier`}
        color={colors.primaryPressed}
        disabled={index === 0}
        onPress={() => moveStop(-1)}
      />
      <IconButton
        isFlat
        icon="arrow-down"
        label={`Move ${name} later`}
        color={colors.primaryPressed}
        disabled={index === customers.length - 1}
        onPress={() => moveStop(1)}
      />
    </Row>
  );
}

export default function RoundOrderScreen({ route }) {
  const round = listRounds(useRecords("customers")).find(
    ({ key }) => key === route.params?.round,
  );
  if (!round) return <MissingRecordScreen noun="round" />;
  const { name, customers } = round;
  return (
    <StackScreen title={name}>
      <AppText variant="secondary">
        The order in which the van calls. Each move is saved at once.
      </AppText>
      <Card>
        <DividedList>
          {customers.map(({ id }, index) => (
            <StopRow key={id} customers={customers} index={index} />
          ))}
        </DividedList>
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: spacing.small },
});
