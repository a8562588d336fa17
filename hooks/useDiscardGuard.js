import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from "@react-navigation/native";
import { DISCARD_PROMPT, useConfirm } from "./useConfirm.js";

/**
 * Asks before a screen with input closes. `hasUnsavedChanges` is read at that
 * moment, because a screen that closes right after saving has not rendered again.
 */
export function useDiscardGuard({ isDirty, hasUnsavedChanges }) {
  const navigation = useNavigation();
  const route = useRoute();
  const askConfirmation = useConfirm();
  usePreventRemove(isDirty, async ({ data }) => {
    if (hasUnsavedChanges() && !(await askConfirmation(DISCARD_PROMPT))) {
      // The side rail can close a form that another screen covers.
      if (!navigation.isFocused()) navigation.popTo(route.name, route.params);
      return;
    }
    navigation.dispatch(data.action);
  });
}
