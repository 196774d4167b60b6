import { useNavigation } from '@react-navigation/native';
import { mapValues } from '../diagram/collections';
import { useAsyncAction } from './useAsyncAction';

/**
 * Wraps each function of `actions` in one shared useAsyncAction. It also ignores calls once the
 * screen has lost focus, since an action can finish and navigate between the taps of a double tap.
 */
export function useScreenActions(actions) {
  const navigation = useNavigation();
  const [runAction] = useAsyncAction(
    (action, parameters) => navigation.isFocused() && action(...parameters),
  );
  return mapValues(
    actions,
    action =>
      (...parameters) =>
        runAction(action, parameters),
  );
}
