import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { updateSettings } from './settingsThunks';

/** Returns [value, saveValue] for the setting `name`. `saveValue` reports a failed write in a toast. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector(state => state.settings[name]);
  const [saveValue] = useAsyncAction(newValue =>
    dispatch(updateSettings({ [name]: newValue })),
  );
  return [value, saveValue];
}
