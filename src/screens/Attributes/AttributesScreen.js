import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Header } from '../../components/common/Header';
import { PendingState } from '../../components/common/PendingState';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { FLOATING_BUTTON_CLEARANCE } from '../../constants/dimensions';
import { useOverlays } from '../../context/OverlayContext';
import { getText } from '../../diagram/model/localizedText';
import { listAttributeValues } from '../../features/attributes/attributeValues';
import {
  groupByObjectType,
  rankObjectTypes,
  suggestObjectType,
} from '../../features/attributes/objectTypes';
import { useLanguageOrder } from '../../features/languages/useLanguageOrder';
import {
  selectAttributeDefinitions,
  selectProject,
} from '../../features/library/librarySelectors';
import { useBundle } from '../../features/storage/useBundle';
import { DefinitionSection } from './components/DefinitionSection';
import { DefinitionSheet } from './components/DefinitionSheet';

function DefinitionList({
  project,
  models,
  newObjectType,
  onEdited,
  onFillIn,
}) {
  const { t } = useTranslation();
  const { showOverlay, showToast } = useOverlays();
  const languageOrder = useLanguageOrder(project.id);
  const definitions = useSelector(state =>
    selectAttributeDefinitions(state, project.id),
  );

  function offerFillIn(definition) {
    showToast({
      message: t('attributes.added', {
        name: getText(definition.name, languageOrder),
      }),
      actions: [
        {
          label: t('attributes.fillIn.action'),
          onPress: () => onFillIn(definition),
        },
      ],
    });
  }

  async function editDefinition(definition) {
    const followUp = await showOverlay(close => (
      <DefinitionSheet
        project={project}
        definition={definition}
        values={listAttributeValues(models, definition)}
        objectTypeEntries={rankObjectTypes(models)}
        onClose={close}
      />
    ));
    onEdited();
    if (followUp?.type === 'added') {
      offerFillIn(followUp.definition);
    } else if (followUp?.type === 'fillIn') {
      onFillIn(followUp.definition);
    }
  }

  function startDefinition() {
    editDefinition({ objectType: suggestObjectType(models, definitions) });
  }

  const startRequestedDefinition = useEffectEvent(editDefinition);
  useEffect(() => {
    if (newObjectType) {
      startRequestedDefinition({ objectType: newObjectType });
    }
  }, [newObjectType]);

  if (definitions.length === 0) {
    return (
      <EmptyState
        icon="tune"
        title={t('attributes.emptyTitle')}
        message={t('attributes.emptyMessage')}
      >
        <Button
          icon="add"
          label={t('attributes.new')}
          onPress={startDefinition}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <ScrollPage contentStyle={styles.content}>
        {groupByObjectType(definitions).map(group => (
          <DefinitionSection
            key={group[0].objectType}
            definitions={group}
            onEdit={editDefinition}
          />
        ))}
      </ScrollPage>
      <FloatingButton label={t('attributes.new')} onPress={startDefinition} />
    </>
  );
}

/** With `newObjectType`, it opens with the form for a new attribute of that type. */
export function AttributesScreen({ navigation, route }) {
  const { projectId, newObjectType } = route.params;
  const { t } = useTranslation();
  const project = useSelector(state => selectProject(state, projectId));
  const { bundle, error, reloadBundle } = useBundle(projectId);

  function openFillIn(definition) {
    navigation.navigate('FillIn', { projectId, definitionId: definition.id });
  }

  return (
    <Screen
      header={
        <Header
          title={t('attributes.title')}
          subtitle={project.name}
          onBack={navigation.goBack}
        />
      }
    >
      {bundle ? (
        <DefinitionList
          project={project}
          models={bundle.models}
          newObjectType={newObjectType}
          onEdited={reloadBundle}
          onFillIn={openFillIn}
        />
      ) : (
        <PendingState error={error} onRetry={reloadBundle} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
