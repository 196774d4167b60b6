import { useTranslation } from 'react-i18next';
import { Header } from '../../components/common/Header';
import { PendingState } from '../../components/common/PendingState';
import { Screen } from '../../components/common/Screen';
import { useBundle } from '../../features/storage/useBundle';
import { getLanguageName } from '../../i18n/modelLanguages';
import { TranslationList } from './components/TranslationList';

export function TranslateScreen({ navigation, route }) {
  const { projectId, language } = route.params;
  const { t } = useTranslation();
  const { bundle, error, reloadBundle } = useBundle(projectId);
  return (
    <Screen
      header={
        <Header
          title={t('languages.translate')}
          subtitle={getLanguageName(language)}
          onBack={navigation.goBack}
        />
      }
    >
      {bundle ? (
        <TranslationList bundle={bundle} language={language} />
      ) : (
        <PendingState error={error} onRetry={reloadBundle} />
      )}
    </Screen>
  );
}
