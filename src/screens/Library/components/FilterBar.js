import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { SearchField } from '../../../components/common/SearchField';
import { PAGE_MARGIN, RADII } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useSettingMenu } from '../../../features/settings/useSettingMenu';

export function FilterBar({ query, onChangeQuery }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sortMenu = useSettingMenu('projectSort', t('library.sort'), [
    { value: 'modified', icon: 'history', label: t('library.sortModified') },
    { value: 'name', icon: 'sort-by-alpha', label: t('common.name') },
    { value: 'created', icon: 'event', label: t('library.sortCreated') },
  ]);
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('library.find')}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.field}
      />
      <IconButton
        ref={sortMenu.anchorRef}
        icon="sort"
        color="iconForeground"
        label={t('library.sort')}
        accessibilityHint={sortMenu.selectedLabel}
        onPress={sortMenu.showOptions}
        style={styles.sortButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: PAGE_MARGIN,
    paddingBottom: 6,
    paddingHorizontal: PAGE_MARGIN,
  },
  field: { flex: 1 },
  sortButton: {
    width: 48,
    height: 48,
    borderWidth: 1,
    borderColor: colors.inputStroke,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceBackground,
  },
}));
