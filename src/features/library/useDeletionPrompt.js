import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { deleteItem, restoreItem } from './deletionThunks';
import { formatCounts } from './formatCounts';
import { RETENTION_DAYS } from './libraryItems';

/**
 * Returns promptDeletion(item, name, counts), which asks, deletes, offers Undo, and resolves whether
 * it deleted. `counts` holds those of formatCounts and, for a diagram, `linkCount`.
 */
export function useDeletionPrompt() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showConfirmation, showToast } = useOverlays();
  const [undoDeletion] = useAsyncAction(item => dispatch(restoreItem(item)));

  return async function promptDeletion(item, name, counts) {
    const contents = formatCounts(t, counts);
    const sentences = [
      contents && t('library.deleteAlso', { contents }),
      counts.linkCount && t('library.deleteLinks', { count: counts.linkCount }),
      t('library.deleteRestorable', { dayCount: RETENTION_DAYS }),
    ];
    const isConfirmed = await showConfirmation({
      title: t('library.deleteTitle', { name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel:
        item.table === 'folders' && contents
          ? t('library.deleteContents')
          : t('common.delete'),
      icon: 'delete-outline',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    await dispatch(deleteItem(item));
    showToast({
      message: t('library.deleted', { name }),
      actions: [{ label: t('common.undo'), onPress: () => undoDeletion(item) }],
    });
    return true;
  };
}
