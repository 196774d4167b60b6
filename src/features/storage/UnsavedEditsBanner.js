import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { NotSavedBanner } from '../../components/common/NotSavedBanner';
import { selectSaveStatus } from '../editor/editorSelectors';
import { retrySave } from '../editor/editorThunks';

/** Shows while any diagram, open or closed, has edits whose write failed. */
export function UnsavedEditsBanner() {
  const dispatch = useDispatch();
  const hasFailed = useSelector(state => selectSaveStatus(state) === 'failed');
  // A banner on a covered screen would repeat the screen reader's announcement.
  const isFocused = useIsFocused();
  return (
    hasFailed &&
    isFocused && <NotSavedBanner onRetry={() => dispatch(retrySave())} />
  );
}
