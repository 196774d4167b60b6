import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { updateObject } from '../../diagram/model/draft';
import { getText } from '../../diagram/model/localizedText';
import { fitName, nameSchema } from '../../diagram/model/names';
import { NOTATIONS } from '../../diagram/notations/registry';
import { selectModel } from '../../features/editor/editorSelectors';
import { applyEdit } from '../../features/editor/editorThunks';
import { useLanguageOrder } from '../../features/languages/useLanguageOrder';
import { suggestName } from '../../features/library/itemNames';
import { selectProjectDiagrams } from '../../features/library/librarySelectors';
import { addDiagram } from '../../features/library/libraryThunks';
import { useScreenActions } from '../../hooks/useScreenActions';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useToastOffset } from '../../hooks/useToastOffset';
import { useWindowClass } from '../../hooks/useWindowClass';
import { INTERFACE_LANGUAGES } from '../../i18n';
import { TemplateChips } from './components/TemplateChips';
import { TypeGrid } from './components/TypeGrid';

const FOOTER_HEIGHT = 100;

/** Returns a template's label in each of `languages` that the interface has, or else in the first. */
function localizeKey(t, key, languages) {
  const entries = languages
    .filter(language => INTERFACE_LANGUAGES.includes(language.split('-')[0]))
    .map(language => [language, t(key, { lng: language })]);
  return entries.length > 0
    ? Object.fromEntries(entries)
    : { [languages[0]]: t(key) };
}

function selectSourceName(state, { diagramId, objectId }, languageOrder) {
  const { label } = selectModel(state, diagramId).objects[objectId];
  return fitName(getText(label, languageOrder).replace(/\s+/g, ' '));
}

function linkObject({ diagramId, objectId }, linkedDiagramId) {
  return applyEdit(diagramId, draft =>
    updateObject(draft, objectId, { linkedDiagramId }),
  );
}

/** `linkSource`, the { diagramId, objectId } of an object in an open diagram, names the new diagram and links to it. */
export function DiagramTypePickerScreen({ navigation, route }) {
  const { projectId, linkSource } = route.params;
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { isKeyboardOpen } = useContentInsets();
  const { isLandscape, isTablet } = useWindowClass();
  const languageOrder = useLanguageOrder(projectId);
  const [existingNames] = useState(() =>
    selectProjectDiagrams(getState(), projectId).map(diagram =>
      getText(diagram.name, languageOrder),
    ),
  );
  const [sourceName] = useState(
    () => linkSource && selectSourceName(getState(), linkSource, languageOrder),
  );
  const [notation, setNotation] = useState(NOTATIONS[0]);
  const [chosenTemplate, setChosenTemplate] = useState(null);
  // While null, the suggested name follows the type.
  const [typedName, setTypedName] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [diagramId, setDiagramId] = useState(null);

  const { templates } = notation;
  const template = templates.includes(chosenTemplate)
    ? chosenTemplate
    : templates[0];
  const name =
    typedName ??
    (sourceName || suggestName(t(notation.nameKey), existingNames));
  const parsedName = nameSchema.safeParse(name);
  const hasRoomForDetails = !isKeyboardOpen || !isLandscape || isTablet;

  const { submitForm } = useScreenActions({
    async submitForm() {
      setIsSubmitted(true);
      if (!parsedName.success || diagramId) {
        return;
      }
      const fields = {
        projectId,
        type: notation.type,
        name: { [languageOrder[0]]: parsedName.data },
        templateId: template?.id,
      };
      const diagram = await dispatch(
        addDiagram(fields, key => localizeKey(t, key, languageOrder)),
      );
      if (linkSource) {
        dispatch(linkObject(linkSource, diagram.id));
      }
      setDiagramId(diagram.id);
    },
  });

  useToastOffset(FOOTER_HEIGHT);
  useLeaveConfirmation(Boolean(typedName) && !diagramId);
  // This follows the render that lifts the leave confirmation.
  useEffect(() => {
    if (diagramId) {
      navigation.replace('Editor', { diagramId });
    }
  }, [navigation, diagramId]);

  return (
    <Screen
      header={
        <Header title={t('project.pickerTitle')} onClose={navigation.goBack} />
      }
      footer={
        <View style={styles.footer}>
          {hasRoomForDetails && (
            <Text
              variant="secondary"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            >
              {t(notation.purposeKey)}
            </Text>
          )}
          {hasRoomForDetails && template && (
            <TemplateChips
              key={notation.type}
              templates={templates}
              selectedTemplate={template}
              onSelect={setChosenTemplate}
            />
          )}
          <View style={styles.nameRow}>
            <TextField
              aria-label={t('project.diagramName')}
              placeholder={t('project.diagramName')}
              value={name}
              onChangeText={setTypedName}
              error={
                isSubmitted &&
                !parsedName.success &&
                t(parsedName.error.issues[0].message)
              }
              selectTextOnFocus={typedName === null}
              enterKeyHint="done"
              onSubmitEditing={() => submitForm()}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              style={styles.nameField}
            />
            <Button
              isCompact
              label={t('common.create')}
              onPress={submitForm}
              style={styles.button}
            />
          </View>
        </View>
      }
    >
      <TypeGrid selectedType={notation.type} onSelect={setNotation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8 },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  button: { minHeight: 48, minWidth: 80 },
  nameField: { flex: 1 },
});
