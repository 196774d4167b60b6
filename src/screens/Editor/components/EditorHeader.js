import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Header } from '../../../components/common/Header';
import { resolveText } from '../../../diagram/model/localizedText';
import { selectSaveStatus } from '../../../features/editor/editorSelectors';
import { useWindowClass } from '../../../hooks/useWindowClass';

// In a narrow window a longer subtitle would be cut off before the save status.
const MAX_NARROW_SUBTITLE_LENGTH = 18;

export function EditorHeader({ editor, diagramActions, outline, onPresent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide, isTablet } = useWindowClass();
  const isSaved = useSelector(state => selectSaveStatus(state) !== 'failed');
  const { model, notation, languageOrder } = editor;
  const name = resolveText(model.diagram.name, languageOrder);
  const type = t(isWide ? notation.nameKey : notation.shortNameKey);
  const status = isSaved
    ? t('editor.header.saved')
    : t('editor.header.notSaved');
  const subtitle = `${type} · ${status}`;
  const viewActions = [
    {
      icon: 'format-list-bulleted',
      label: t('outline.title'),
      isSelected: outline.isOpen,
      onPress: outline.toggleOutline,
    },
    { icon: 'slideshow', label: t('presentation.start'), onPress: onPresent },
  ];
  const actions = [
    {
      icon: 'undo',
      label: t('common.undo'),
      disabled: !editor.canUndo,
      onPress: editor.undoStep,
    },
    {
      icon: 'redo',
      label: t('editor.header.redo'),
      disabled: !editor.canRedo,
      onPress: editor.redoStep,
    },
    diagramActions.captureAction,
    ...(isTablet ? viewActions : []),
    {
      icon: 'ios-share',
      label: t('editor.header.export'),
      onPress: diagramActions.openExport,
    },
  ];
  const menuItems = [
    ...viewActions,
    {
      icon: 'search',
      label: t('project.search'),
      onPress: diagramActions.openSearch,
    },
    {
      icon: 'rule',
      label: t('editor.header.check'),
      onPress: diagramActions.showCheck,
    },
    model.diagram.layoutDirection === 'down'
      ? {
          icon: 'east',
          label: t('editor.header.layOutRight'),
          onPress: () => diagramActions.setDirection('right'),
        }
      : {
          icon: 'south',
          label: t('editor.header.layOutDown'),
          onPress: () => diagramActions.setDirection('down'),
        },
    {
      icon: 'edit',
      label: t('editor.header.renameDiagram'),
      onPress: diagramActions.renameDiagram,
    },
  ];
  return (
    <Header
      title={name.text}
      isTitleItalic={name.isFallback}
      subtitle={
        isWide || subtitle.length <= MAX_NARROW_SUBTITLE_LENGTH
          ? subtitle
          : status
      }
      onBack={() => navigation.goBack()}
      actions={actions.filter(Boolean)}
      menuItems={menuItems}
    />
  );
}
