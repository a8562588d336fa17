import AppText from "../../components/AppText.js";
import MenuRow from "../../components/MenuRow.js";
import RecordPills from "../../components/RecordPills.js";
import { useFormat } from "../../hooks/useFormat.js";
import { colors } from "../../theme/index.js";

export default function CuppingRow({ cupping, title, subtitle }) {
  const { formatNumber } = useFormat();
  return (
    <MenuRow
      title={title}
      subtitle={subtitle}
      accessory={
        <AppText variant="title" color={colors.primary}>
          {formatNumber(cupping.score)}
        </AppText>
      }
      routeName="CuppingDetail"
      params={{ cuppingId: cupping.id }}
    >
      {cupping.notes && <AppText numberOfLines={2}>{cupping.notes}</AppText>}
      <RecordPills record={cupping} />
    </MenuRow>
  );
}
