import { useNavigation, useRoute } from "@react-navigation/native";

/**
 * Returns `[sort, setSort]` for the route params `sort` and `order`. A sort is
 * `{column, isDescending}`, with no `column` unless `sort` is the title of one.
 */
export function useTableSort(columns) {
  const navigation = useNavigation();
  const { sort, order } = useRoute().params ?? {};
  return [
    {
      column: columns.find(({ title }) => title === sort),
      isDescending: order === "desc",
    },
    ({ column, isDescending }) =>
      navigation.setParams({
        sort: column.title,
        order: isDescending ? "desc" : "asc",
      }),
  ];
}
