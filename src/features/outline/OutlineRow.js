import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { Touchable } from '../../components/common/Touchable';
import { RADII, SHADOWS, TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { hasRole } from '../../diagram/operations/roles';
import { describeRow } from './describeRow';
import { RowContent } from './RowContent';
import { useFocusReturn } from './useFocusReturn';

// Deeper rows are indented no further, which would leave no room for their text.
const MAX_INDENT_COUNT = 6;

function getHintKey({ targetIds, selectedId }, elementId) {
  if (targetIds) {
    return targetIds.has(elementId)
      ? 'outline.targetHint'
      : 'outline.notTarget';
  }
  return elementId === selectedId ? 'outline.renameHint' : 'outline.selectHint';
}

/** A row of buildOutline. It takes the touches of its element on the canvas, and offers its actions to a screen reader. */
export function OutlineRow({ editor, elementActions, row, warnings = [] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { model, selectedId, targetIds, labelMode } = editor;
  const { kind, elementId, depth, nextEdgeId } = row;
  const texts = describeRow(t, editor, row, warnings);
  const isSelected = elementId === selectedId;
  const hasActions = !targetIds && !labelMode;
  const isDimmed = targetIds && !isSelected && !targetIds.has(elementId);
  const lineAction = nextEdgeId && {
    label: t('outline.selectLine'),
    onPress: () => editor.selectElement(nextEdgeId),
  };
  const actions = hasActions
    ? [...elementActions.listActions(elementId), lineAction].filter(Boolean)
    : [];
  const isSwimlane =
    kind === 'object' &&
    hasRole(model, model.objects[elementId], 'pool', 'lane');
  const focusRef = useFocusReturn({ isSelected, isInMode: !hasActions });
  const indentCount = Math.min(depth, MAX_INDENT_COUNT);
  return (
    <View style={styles.row}>
      {Array.from({ length: indentCount }, (_, index) => (
        <View key={index} style={styles.indent} />
      ))}
      <View
        style={[
          styles.frame,
          kind === 'object' && (isSwimlane ? styles.swimlane : styles.card),
          isSelected && styles.selected,
          isDimmed && styles.dimmed,
        ]}
      >
        <Touchable
          ref={focusRef}
          testID="outline-row"
          aria-label={texts.spokenLabel}
          aria-selected={isSelected}
          accessibilityHint={t(getHintKey(editor, elementId))}
          accessibilityActions={actions.map(({ label }) => ({
            name: label,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find(({ label }) => label === nativeEvent.actionName)
              ?.onPress()
          }
          onPress={() => editor.tapElement(elementId)}
          onLongPress={() => elementActions.inspectElement(elementId)}
          style={[styles.content, kind !== 'object' && styles.edgeContent]}
        >
          <RowContent model={model} row={row} texts={texts} />
        </Touchable>
        {isSelected && hasActions && lineAction && (
          <IconButton
            icon="south"
            size={20}
            color="iconForeground"
            {...lineAction}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', paddingHorizontal: 12 },
  indent: {
    width: 10,
    marginLeft: 8,
    borderLeftWidth: 2,
    borderColor: colors.inputStroke,
  },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
  card: {
    marginVertical: 3,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.card,
  },
  swimlane: { marginVertical: 3, borderColor: colors.dividerStroke },
  selected: { borderColor: colors.selectionStroke },
  dimmed: { opacity: 0.35 },
  content: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  edgeContent: { gap: 6, paddingHorizontal: 4, paddingVertical: 2 },
}));
