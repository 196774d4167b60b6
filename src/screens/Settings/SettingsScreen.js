import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../components/cards/RowCard';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { SectionHeading } from '../../components/common/SectionHeading';
import { SwitchRow } from '../../components/common/SwitchRow';
import { listDeletionRoots } from '../../features/library/libraryItems';
import { useFocusedLibrary } from '../../features/library/useFocusedLibrary';
import { useNewProjectLanguages } from '../../features/library/useNewProjectLanguages';
import { useSetting } from '../../features/settings/useSetting';
import { useSettingMenu } from '../../features/settings/useSettingMenu';
import { INTERFACE_LANGUAGES } from '../../i18n';
import { getLanguageName } from '../../i18n/modelLanguages';
import { BackupRow } from './components/BackupRow';
import { CloudServiceRow } from './components/CloudServiceRow';
import { NavigationRow } from './components/NavigationRow';

function ChoiceRow({ settingName, options, ...props }) {
  const menu = useSettingMenu(settingName, props.title, options);
  return (
    <NavigationRow
      ref={menu.anchorRef}
      value={menu.selectedLabel}
      onPress={menu.showOptions}
      {...props}
    />
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const modelLanguages = useNewProjectLanguages();
  const deletedCount = listDeletionRoots(useFocusedLibrary()).length;
  const [isPresentationOn, savePresentation] = useSetting('presentationMode');
  const languageOptions = [
    { value: null, label: t('settings.system') },
    ...INTERFACE_LANGUAGES.map(language => ({
      value: language,
      label: getLanguageName(language),
    })),
  ];
  const appearanceOptions = [
    { value: 'system', icon: 'smartphone', label: t('settings.system') },
    { value: 'light', icon: 'light-mode', label: t('settings.light') },
    { value: 'dark', icon: 'dark-mode', label: t('settings.dark') },
  ];

  return (
    <Screen
      header={<Header title={t('settings.title')} onBack={navigation.goBack} />}
    >
      <ScrollPage>
        <SectionHeading title={t('settings.languages')} />
        <RowCard>
          <ChoiceRow
            icon="language"
            title={t('settings.interface')}
            settingName="uiLanguage"
            options={languageOptions}
          />
          <NavigationRow
            icon="translate"
            title={t('settings.newProjects')}
            value={modelLanguages.map(getLanguageName).join(', ')}
            onPress={() => navigation.navigate('NewProjectLanguages')}
          />
        </RowCard>

        <SectionHeading title={t('settings.display')} />
        <RowCard>
          <ChoiceRow
            icon="contrast"
            title={t('settings.appearance')}
            settingName="appearance"
            options={appearanceOptions}
          />
          <SwitchRow
            icon="cast"
            title={t('settings.presentationMode')}
            subtitle={t('settings.presentationModeHint')}
            isOn={isPresentationOn}
            onChange={savePresentation}
          />
        </RowCard>

        <SectionHeading title={t('settings.yourData')} />
        <RowCard>
          <CloudServiceRow />
          <BackupRow />
          <NavigationRow
            icon="restore-from-trash"
            title={t('settings.deleted.title')}
            value={deletedCount > 0 ? String(deletedCount) : undefined}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </RowCard>

        <RowCard style={styles.about}>
          <NavigationRow
            icon="info"
            title={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowCard>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { marginTop: 20 } });
