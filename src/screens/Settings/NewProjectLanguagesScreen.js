import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Text } from '../../components/common/Text';
import { LanguageListEditor } from '../../components/languages/LanguageListEditor';
import { useNewProjectLanguages } from '../../features/library/useNewProjectLanguages';
import { useSetting } from '../../features/settings/useSetting';

export function NewProjectLanguagesScreen({ navigation }) {
  const { t } = useTranslation();
  const languages = useNewProjectLanguages();
  const [, saveLanguages] = useSetting('modelLanguages');
  const listOthers = language => languages.filter(other => other !== language);
  return (
    <Screen
      header={
        <Header title={t('settings.newProjects')} onBack={navigation.goBack} />
      }
    >
      <ScrollPage>
        <SectionHeading title={t('settings.languages')} />
        <LanguageListEditor
          languages={languages}
          defaultLanguage={languages[0]}
          onAdd={language => saveLanguages([...languages, language])}
          onRemove={language => saveLanguages(listOthers(language))}
          onSetDefault={language =>
            saveLanguages([language, ...listOthers(language)])
          }
        />
        <Text variant="secondary" color="textMuted" style={styles.hint}>
          {t('settings.newProjectsHint')}
        </Text>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: 10, paddingHorizontal: 2 },
});
