import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import {
  loadDiagramUsage,
  purgeDeletedItems,
  purgeItem,
  restoreItem,
} from '../../features/library/deletionThunks';
import { formatCounts } from '../../features/library/formatCounts';
import { countContents } from '../../features/library/libraryItems';
import { useScreenActions } from '../../hooks/useScreenActions';

export function useDeletedActions() {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { showConfirmation, showToast } = useOverlays();

  async function loadCounts(item) {
    const { library } = getState();
    return item.table === 'diagrams'
      ? dispatch(loadDiagramUsage(library.diagrams[item.id]))
      : countContents(library, item, { includesDeletedDiagrams: true });
  }

  function confirmPurge(title, contents) {
    const sentences = [
      contents && t('library.deleteAlso', { contents }),
      t('settings.deleted.irreversible'),
    ];
    return showConfirmation({
      title,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('settings.deleted.purge'),
      icon: 'delete-forever',
      isDestructive: true,
    });
  }

  return useScreenActions({
    async restoreDeletedItem(item, name) {
      await dispatch(restoreItem(item));
      showToast({ message: t('settings.deleted.restored', { name }) });
    },

    async promptPurge(item, name) {
      const title = t('settings.deleted.purgeTitle', { name });
      if (await confirmPurge(title, formatCounts(t, await loadCounts(item)))) {
        await dispatch(purgeItem(item));
      }
    },

    async promptPurgeAll(count) {
      if (await confirmPurge(t('settings.deleted.purgeAllTitle', { count }))) {
        await dispatch(purgeDeletedItems());
      }
    },
  });
}
