import { useNavigation } from "@react-navigation/native";
import AppText from "../../components/AppText.js";
import ListRow from "../../components/ListRow.js";
import RecordPills from "../../components/RecordPills.js";
import { useFormat } from "../../hooks/useFormat.js";
import { colors } from "../../theme/index.js";

export default function CuppingRow({ cupping, title, subtitle }) {
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessory={
        <AppText variant="title" color={colors.primary}>
          {formatNumber(cupping.score)}
        </AppText>
      }
      onPress={() =>
        navigation.navigate("CuppingDetail", { cuppingId: cupping.id })
      }
    >
      {cupping.notes && <AppText numberOfLines={2}>{cupping.notes}</AppText>}
      <RecordPills record={cupping} />
    </ListRow>
  );
}
