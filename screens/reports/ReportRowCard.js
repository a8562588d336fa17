import { useNavigation } from "@react-navigation/native";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import { colors } from "../../theme/index.js";

/** One row of a report, which opens its record. */
export default function ReportRowCard({
  title,
  value,
  details,
  routeName,
  routeParams,
  children,
}) {
  const navigation = useNavigation();
  return (
    <Card
      title={title}
      gap={6}
      accessory={
        <AppText variant="cardTitle" color={colors.primary}>
          {value}
        </AppText>
      }
      onPress={() => navigation.navigate(routeName, routeParams)}
    >
      <AppText variant="secondary">{details}</AppText>
      {children}
    </Card>
  );
}
