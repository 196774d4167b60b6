import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { Touchable } from '../../components/common/Touchable';
import { RADII, SHADOWS, TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { isDeepEqual } from '../../diagram/isDeepEqual';
import { RowContent } from './RowContent';
import { useFocusReturn } from './useFocusReturn';

// Deeper rows are indented no further, which would leave no room for their text.
const MAX_INDENT_COUNT = 6;

/** Draws an OutlineRow. Its props are compared by value, so an edit renders only the rows that it changes. */
export const RowView = memo(function RowView({
  row,
  diagramType,
  object,
  texts,
  hintKey,
  actionLabels,
  isSwimlane,
  isSelected,
  isDimmed,
  isInMode,
  onPress,
  onLongPress,
  onAction,
  onSelectLine,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, depth, nextEdgeId } = row;
  const focusRef = useFocusReturn({ isSelected, isInMode });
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
          accessibilityHint={t(hintKey)}
          accessibilityActions={actionLabels.map(label => ({
            name: label,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            onAction(nativeEvent.actionName)
          }
          onPress={onPress}
          onLongPress={onLongPress}
          style={[styles.content, kind !== 'object' && styles.edgeContent]}
        >
          <RowContent
            diagramType={diagramType}
            object={object}
            row={row}
            texts={texts}
          />
        </Touchable>
        {isSelected && !isInMode && nextEdgeId && (
          <IconButton
            icon="south"
            label={t('outline.selectLine')}
            size={20}
            color="iconForeground"
            onPress={onSelectLine}
          />
        )}
      </View>
    </View>
  );
}, isDeepEqual);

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
