import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { RADII } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../context/ThemeContext';
import { FolderRow } from './FolderRow';

/** The whole folder tree, beside the projects on a wide window. */
export function FolderSidebar({ rows, folderId, handlers, onNewFolder }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasToggleColumn = rows.some(row => row.hasChildren);
  return (
    <View style={styles.sidebar}>
      <FlashList
        data={rows}
        keyExtractor={row => row.folder.id}
        renderItem={({ item: row }) => (
          <FolderRow
            row={row}
            hasToggleColumn={hasToggleColumn}
            isCompact
            isSelected={row.folder.id === folderId}
            handlers={handlers}
          />
        )}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <ListRow
              icon="home"
              title={t('library.title')}
              aria-label={t('library.title')}
              aria-selected={folderId === null}
              onPress={() => handlers.onOpenFolder(null)}
              style={[styles.row, folderId === null && styles.selected]}
            />
            <SectionHeading
              title={t('library.folders')}
              style={styles.heading}
            />
          </>
        }
        ListFooterComponent={
          <ListRow
            icon="create-new-folder"
            title={t('library.newFolder')}
            aria-label={t('library.newFolder')}
            onPress={onNewFolder}
            style={styles.row}
          />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  sidebar: {
    width: 320,
    borderRightWidth: 1,
    borderColor: colors.dividerStroke,
    backgroundColor: colors.surfaceBackground,
  },
  content: { paddingHorizontal: 10, paddingVertical: 14 },
  row: { minHeight: 52, gap: 8, borderRadius: RADII.button },
  selected: { backgroundColor: colors.controlTint },
  heading: { paddingTop: 16, paddingHorizontal: 14 },
}));
