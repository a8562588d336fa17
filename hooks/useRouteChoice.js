import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";

/**
 * Returns `[value, setValue]` for the route param `name`, so that a reload or a
 * link keeps it. A param that is not in `values` reads as the first of them.
 */
export function useRouteChoice(name, values) {
  const navigation = useNavigation();
  const param = useRoute().params?.[name];
  const setValue = useCallback(
    (value) => navigation.setParams({ [name]: value }),
    [navigation, name],
  );
  return [values.includes(param) ? param : values[0], setValue];
}
