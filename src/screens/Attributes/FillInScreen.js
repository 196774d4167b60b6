import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Header } from '../../components/common/Header';
import { PendingState } from '../../components/common/PendingState';
import { Screen } from '../../components/common/Screen';
import { getText } from '../../diagram/model/localizedText';
import { getObjectTypeName } from '../../features/attributes/objectTypes';
import { useLanguageOrder } from '../../features/languages/useLanguageOrder';
import { selectAttributeDefinitions } from '../../features/library/librarySelectors';
import { useBundle } from '../../features/storage/useBundle';
import { FillInList } from './components/FillInList';

export function FillInScreen({ navigation, route }) {
  const { projectId, definitionId } = route.params;
  const { t } = useTranslation();
  const languageOrder = useLanguageOrder(projectId);
  const definition = useSelector(state =>
    selectAttributeDefinitions(state, projectId).find(
      ({ id }) => id === definitionId,
    ),
  );
  const { bundle, error, reloadBundle } = useBundle(projectId);
  return (
    <Screen
      header={
        <Header
          title={getText(definition.name, languageOrder)}
          subtitle={getObjectTypeName(t, definition.objectType)}
          onBack={navigation.goBack}
        />
      }
    >
      {bundle ? (
        <FillInList
          models={bundle.models}
          definition={definition}
          languageOrder={languageOrder}
        />
      ) : (
        <PendingState error={error} onRetry={reloadBundle} />
      )}
    </Screen>
  );
}
