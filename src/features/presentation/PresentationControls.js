import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { Pill, usePillStyles } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { resolveText } from '../../diagram/model/localizedText';
import { useWindowClass } from '../../hooks/useWindowClass';

function ButtonGroup({ actions }) {
  const pillStyles = usePillStyles();
  return (
    <View style={[pillStyles.pill, styles.group]}>
      {actions.filter(Boolean).map(action => (
        <IconButton key={action.icon} color="controlFill" {...action} />
      ))}
    </View>
  );
}

/** Floats at the top of a presentation: the diagram's name, the tools for live edits, and the way out. */
export function PresentationControls({
  editor,
  presentation,
  onShowPalette,
  onFit,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pillStyles = usePillStyles();
  const { isWide, isTablet } = useWindowClass();
  const name = resolveText(editor.model.diagram.name, editor.languageOrder);
  const backAction = {
    icon: 'arrow-back',
    label: t('presentation.previousDiagram'),
    onPress: () => navigation.goBack(),
  };
  const toolActions = [
    {
      icon: 'undo',
      label: t('common.undo'),
      disabled: !editor.canUndo,
      onPress: editor.undoStep,
    },
    (isWide || editor.canRedo) && {
      icon: 'redo',
      label: t('editor.header.redo'),
      disabled: !editor.canRedo,
      onPress: editor.redoStep,
    },
    // A narrow window has room for three tools.
    (isWide || !editor.canRedo) && {
      icon: 'apps',
      label: t('editor.palette.allElements'),
      onPress: onShowPalette,
    },
    { icon: 'fit-screen', label: t('canvas.fitToScreen'), onPress: onFit },
  ];
  return (
    <View style={styles.bar}>
      {presentation.hasPreviousDiagram && (
        <ButtonGroup actions={[backAction]} />
      )}
      {isWide && (
        <View style={styles.titleArea}>
          <View style={[pillStyles.pill, styles.title]}>
            <Text
              role="heading"
              variant={isTablet ? 'largeTitle' : 'title'}
              color="controlFill"
              isItalic={name.isFallback}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            >
              {name.text}
            </Text>
          </View>
        </View>
      )}
      <ButtonGroup actions={toolActions} />
      <View style={styles.exit}>
        <Pill
          aria-label={t('presentation.exitLabel')}
          icon="close"
          label={t('presentation.exit')}
          onPress={presentation.stopPresenting}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 12,
    left: 12,
    right: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  group: { minHeight: 0, gap: 0, paddingHorizontal: 0 },
  titleArea: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
  title: { maxWidth: '100%', paddingHorizontal: 18 },
  exit: { marginLeft: 'auto' },
});
