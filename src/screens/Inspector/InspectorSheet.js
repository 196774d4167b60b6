import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../components/common/Chip';
import { SectionHeading } from '../../components/common/SectionHeading';
import { FieldGrid, FormField } from '../../components/fields/FormField';
import { FormSheet } from '../../components/fields/FormSheet';
import { LocalizedTextField } from '../../components/fields/LocalizedTextField';
import { findElement } from '../../diagram/model/queries';
import { selectModel } from '../../features/editor/editorSelectors';
import { useLanguageOrder } from '../../features/languages/useLanguageOrder';
import {
  selectAttributeDefinitions,
  selectProject,
  selectProjectDiagrams,
} from '../../features/library/librarySelectors';
import { listOwnDefinitions } from './bindings';
import { AttributeFields } from './components/AttributeFields';
import { BuiltInFields } from './components/BuiltInFields';
import { InspectorHeader } from './components/InspectorHeader';
import { LinkField } from './components/LinkField';
import { StructureActions } from './components/StructureActions';
import { StyleFields } from './components/StyleFields';
import { useElementForm } from './useElementForm';
import { useTypeChange } from './useTypeChange';

const MAX_SINGLE_LINE_LENGTH = 36;

function needsSeveralLines(label) {
  return Object.values(label).some(
    text => text.length > MAX_SINGLE_LINE_LENGTH || text.includes('\n'),
  );
}

function ElementSheet({ model, element, onClose }) {
  const { t } = useTranslation();
  const { id: diagramId, projectId } = model.diagram;
  const project = useSelector(state => selectProject(state, projectId));
  const diagrams = useSelector(state =>
    selectProjectDiagrams(state, projectId),
  );
  const definitions = useSelector(state =>
    selectAttributeDefinitions(state, projectId),
  );
  const languageOrder = useLanguageOrder(projectId);
  const [language, setLanguage] = useState(languageOrder[0]);
  const elementForm = useElementForm(model, element, definitions);
  const pickType = useTypeChange(model, element, elementForm);

  const { form, styledElement, hasChanges, saveInput, leaveForm } = elementForm;
  const ownDefinitions = useMemo(
    () => listOwnDefinitions(definitions, element),
    [definitions, element],
  );
  const otherDiagrams = diagrams.filter(({ id }) => id !== diagramId);
  const localizedProps = {
    component: LocalizedTextField,
    project,
    language,
    onLanguageChange: setLanguage,
  };

  function openLink(linkedDiagramId) {
    leaveForm(() => onClose({ type: 'openLink', diagramId: linkedDiagramId }));
  }

  function openScreen(name, params) {
    leaveForm(() =>
      onClose({ type: 'openScreen', name, params: { projectId, ...params } }),
    );
  }

  function createLinkedDiagram() {
    openScreen('DiagramTypePicker', {
      linkSource: { diagramId, objectId: element.id },
    });
  }

  function createAttribute() {
    openScreen('Attributes', { newObjectType: element.objectType });
  }

  return (
    <FormSheet
      form={form}
      hasChanges={hasChanges}
      prefersSide
      header={
        <InspectorHeader
          model={model}
          element={styledElement}
          languageOrder={languageOrder}
          onChangeType={pickType}
        />
      }
      onSave={() => saveInput(onClose)}
      onClose={onClose}
    >
      <FieldGrid>
        <FormField
          name="label"
          label={t('inspector.label')}
          multiline={needsSeveralLines(element.label)}
          {...localizedProps}
        />
        <StyleFields model={model} element={styledElement} />
        <BuiltInFields
          model={model}
          element={styledElement}
          languageOrder={languageOrder}
        />
      </FieldGrid>
      {ownDefinitions.length > 0 && (
        <>
          <SectionHeading title={t('inspector.attributes')} />
          <AttributeFields
            projectId={projectId}
            definitions={ownDefinitions}
            languageOrder={languageOrder}
          />
          <SectionHeading title={t('inspector.more')} />
        </>
      )}
      <FieldGrid style={ownDefinitions.length === 0 && styles.continuedGrid}>
        <FormField
          name="description"
          label={t('inspector.description')}
          multiline
          {...localizedProps}
        />
        {element.objectType && (
          <FormField
            name="linkedDiagramId"
            component={LinkField}
            label={t('inspector.link.label')}
            diagrams={otherDiagrams}
            languageOrder={languageOrder}
            onOpen={openLink}
            onCreate={createLinkedDiagram}
          />
        )}
      </FieldGrid>
      {element.objectType && (
        <Chip
          icon="add"
          label={t('attributes.new')}
          onPress={createAttribute}
          style={styles.attributeChip}
        />
      )}
      <StructureActions
        model={model}
        element={element}
        runStructureEdit={elementForm.runStructureEdit}
        leaveForm={leaveForm}
        onClose={onClose}
      />
    </FormSheet>
  );
}

/** Follows the open diagram, since structure actions change it while the sheet is shown. */
export function InspectorSheet({ diagramId, elementId, onClose }) {
  const model = useSelector(state => selectModel(state, diagramId));
  const element = model && findElement(model, elementId);
  useEffect(() => {
    if (!element) {
      onClose();
    }
  }, [element, onClose]);
  return (
    element && (
      <ElementSheet model={model} element={element} onClose={onClose} />
    )
  );
}

const styles = StyleSheet.create({
  continuedGrid: { marginTop: 14 },
  attributeChip: { alignSelf: 'flex-start', marginTop: 10 },
});
