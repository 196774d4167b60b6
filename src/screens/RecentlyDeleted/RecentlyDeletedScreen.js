import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionedList } from '../../components/cards/SectionedList';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { FORM_COLUMN_STYLE } from '../../constants/dimensions';
import { useOverlays } from '../../context/OverlayContext';
import {
  listDeletionRoots,
  RETENTION_DAYS,
} from '../../features/library/libraryItems';
import { useFocusedLibrary } from '../../features/library/useFocusedLibrary';
import { DeletedRow } from './components/DeletedRow';
import { useDeletedActions } from './useDeletedActions';

export function RecentlyDeletedScreen({ navigation }) {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const library = useFocusedLibrary();
  const actions = useDeletedActions();
  const items = listDeletionRoots(library);
  const rows = [
    { table: 'folders', title: t('library.folders') },
    { table: 'projects', title: t('library.projects') },
    { table: 'diagrams', title: t('library.diagrams') },
  ].flatMap(section =>
    items
      .filter(({ table }) => table === section.table)
      .map(item => ({ key: item.id, section, item })),
  );
  const hint = t('settings.deleted.hint', { dayCount: RETENTION_DAYS });
  const purgeAllAction = {
    icon: 'delete-sweep',
    label: t('settings.deleted.purgeAll'),
    onPress: () => actions.promptPurgeAll(items.length),
  };

  const showItemMenu = (item, name, anchorRef) =>
    showMenu({
      anchorRef,
      title: name,
      items: [
        {
          icon: 'restore',
          label: t('settings.deleted.restore'),
          onPress: () => actions.restoreDeletedItem(item, name),
        },
        {
          icon: 'delete-forever',
          label: t('settings.deleted.purge'),
          isDestructive: true,
          onPress: () => actions.promptPurge(item, name),
        },
      ],
    });

  return (
    <Screen
      header={
        <Header
          title={t('settings.deleted.title')}
          actions={items.length > 0 ? [purgeAllAction] : []}
          onBack={navigation.goBack}
        />
      }
    >
      {items.length > 0 ? (
        <SectionedList
          rows={rows}
          renderRow={({ item }) => (
            <DeletedRow
              library={library}
              item={item}
              onShowMenu={showItemMenu}
            />
          )}
          ListHeaderComponent={
            <Text variant="secondary" color="textMuted" style={styles.hint}>
              {hint}
            </Text>
          }
        />
      ) : (
        <EmptyState
          icon="restore-from-trash"
          title={t('settings.deleted.emptyTitle')}
          message={hint}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { ...FORM_COLUMN_STYLE, paddingTop: 16 },
});
