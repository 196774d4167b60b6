import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** While `hasUnsavedInput`, asks before the screen is left by any route: button, swipe or back button. */
export function useLeaveConfirmation(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
