import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PaletteSheet } from '../../components/modals/PaletteSheet';
import { useOverlays } from '../../context/OverlayContext';
import { updateDiagram } from '../../diagram/model/draft';
import { setText } from '../../diagram/model/localizedText';
import { resolveAnchor } from '../../diagram/operations/adding/addNext';
import { CheckSheet } from './components/CheckSheet';

/** Returns the actions on the diagram as a whole. `captureAction` is { icon, label, onPress }, or null. */
export function useDiagramActions(editor) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showOverlay, showNamePrompt, showConfirmation } = useOverlays();
  const { diagramId, notation, languageOrder, getModel, leaveMode } = editor;
  const { diagram } = editor.model;

  function openWizard() {
    leaveMode();
    const anchor = resolveAnchor(getModel(), editor.getState().selectedId);
    navigation.navigate('Wizard', { diagramId, afterId: anchor?.id });
  }

  function openScreen(name) {
    leaveMode();
    navigation.navigate(name, { projectId: diagram.projectId, diagramId });
  }

  function setDirection(layoutDirection) {
    leaveMode();
    editor.runEdit(draft => updateDiagram(draft, { layoutDirection }));
  }

  async function renameDiagram() {
    leaveMode();
    const [language] = languageOrder;
    const text = await showNamePrompt({
      title: t('editor.header.renameDiagram'),
      initialName: diagram.name[language],
    });
    if (text && text !== diagram.name[language]) {
      const name = setText(diagram.name, language, text);
      editor.runEdit(draft => updateDiagram(draft, { name }));
    }
  }

  async function showPalette() {
    leaveMode();
    const item = await showOverlay(close => (
      <PaletteSheet
        title={t('editor.palette.allElements')}
        diagramType={diagram.type}
        items={notation.listPaletteItems(getModel())}
        onClose={close}
      />
    ));
    if (item) {
      editor.addItem(item);
    }
  }

  async function showCheck() {
    leaveMode();
    // `editor.warnings` is empty while the label bar is open.
    const warnings = editor.labelMode
      ? editor.listCurrentWarnings()
      : editor.warnings;
    if (warnings.length === 0) {
      showConfirmation({
        icon: 'task-alt',
        title: t('editor.check.passedTitle'),
        message: t('editor.check.passedMessage'),
      });
      return;
    }
    const elementId = await showOverlay(close => (
      <CheckSheet
        model={getModel()}
        warnings={warnings}
        languageOrder={languageOrder}
        onClose={close}
      />
    ));
    if (elementId) {
      editor.focusElement(elementId);
    }
  }

  const captureAction = {
    icon: notation.isTree ? 'content-paste' : 'playlist-add',
    label: notation.isTree
      ? t('editor.header.pasteOutline')
      : t('editor.header.wizard'),
    onPress: openWizard,
  };

  return {
    captureAction: notation.wizard || notation.isTree ? captureAction : null,
    openExport: () => openScreen('Export'),
    openSearch: () => openScreen('Search'),
    setDirection,
    renameDiagram,
    showPalette,
    showCheck,
  };
}
