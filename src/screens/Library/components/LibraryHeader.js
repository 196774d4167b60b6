import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/common/Header';

/** Shows the brand at the top level, and otherwise the open `folder` with the way out of it. */
export function LibraryHeader({
  folder,
  parentPath,
  hasSidebar,
  actions,
  onLeaveFolder,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titleProps = folder
    ? {
        title: folder.name,
        subtitle: parentPath || t('library.title'),
        onBack: onLeaveFolder,
      }
    : { title: t('library.title'), hasBrand: true };
  const headerActions = [
    {
      icon: 'file-open',
      label: t('library.importFile'),
      onPress: actions.importIntoFolder,
    },
    !hasSidebar && {
      icon: 'create-new-folder',
      label: t('library.newFolder'),
      onPress: actions.promptNewFolder,
    },
    {
      icon: 'settings',
      label: t('settings.title'),
      onPress: () => navigation.navigate('Settings'),
    },
  ].filter(Boolean);
  const menuItems = [
    {
      icon: 'lightbulb',
      label: t('library.openExample'),
      onPress: actions.openExample,
    },
    {
      icon: 'restore-from-trash',
      label: t('settings.deleted.title'),
      onPress: () => navigation.navigate('RecentlyDeleted'),
    },
  ];
  // On a narrow window, the folder's name needs the room of the last button.
  const buttonCount = folder && !hasSidebar ? 2 : headerActions.length;
  return (
    <Header
      {...titleProps}
      actions={headerActions.slice(0, buttonCount)}
      menuItems={[...headerActions.slice(buttonCount), ...menuItems]}
    />
  );
}
