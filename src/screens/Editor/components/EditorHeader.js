import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/common/Header';
import { resolveText } from '../../../diagram/model/localizedText';
import { useWindowClass } from '../../../hooks/useWindowClass';

export function EditorHeader({ editor, diagramActions, isSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useWindowClass();
  const { model, notation, languageOrder } = editor;
  const name = resolveText(model.diagram.name, languageOrder);
  const type = t(isWide ? notation.nameKey : notation.shortNameKey);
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
    {
      icon: 'ios-share',
      label: t('editor.header.export'),
      onPress: diagramActions.openExport,
    },
  ];
  const menuItems = [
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
        isSaved
          ? t('editor.header.saved', { type })
          : t('editor.header.notSaved', { type })
      }
      onBack={() => navigation.goBack()}
      actions={actions.filter(Boolean)}
      menuItems={menuItems}
    />
  );
}
