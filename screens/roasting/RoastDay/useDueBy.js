import { createDateSchema } from "@drumside/domain/values/schemas.js";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useFormat } from "../../../hooks/useFormat.js";

export const dueBySchema = createDateSchema("The day");

/** Returns `[dueBy, setDueBy]` for the route's `dueBy`; today if invalid or past. */
export function useDueBy() {
  const navigation = useNavigation();
  const { today } = useFormat();
  const { data: date = today } = dueBySchema.safeParse(
    useRoute().params?.dueBy,
  );
  return [
    date > today ? date : today,
    (dueBy) => navigation.setParams({ dueBy }),
  ];
}
