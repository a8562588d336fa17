import { useNavigation } from "@react-navigation/native";
import AppText from "../../components/AppText.js";
import ValueCard from "../../components/ValueCard.js";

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
    <ValueCard
      title={title}
      gap={6}
      value={value}
      onPress={() => navigation.navigate(routeName, routeParams)}
    >
      <AppText variant="secondary">{details}</AppText>
      {children}
    </ValueCard>
  );
}
