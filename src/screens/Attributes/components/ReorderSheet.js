import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import ReorderableList, {
  reorderItems,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Sheet, SHEET_PADDING } from '../../../components/modals/Sheet';
import { createThemedStyles } from '../../../context/ThemeContext';
import { getText } from '../../../diagram/model/localizedText';
import { reorderDefinitions } from '../../../features/attributes/attributesThunks';
import { useLanguageOrder } from '../../../features/languages/useLanguageOrder';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { DefinitionRow } from './DefinitionRow';

const ACTION_OFFSETS = { moveUp: -1, moveDown: 1 };

function DraggableRow({ definition, index, rowCount, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const name = getText(definition.name, useLanguageOrder(definition.projectId));
  const actions = [
    index > 0 && { name: 'moveUp', label: t('attributes.reorder.moveUp') },
    index < rowCount - 1 && {
      name: 'moveDown',
      label: t('attributes.reorder.moveDown'),
    },
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      <DefinitionRow
        definition={definition}
        trailing={null}
        style={styles.definition}
      />
      <Pressable
        role="button"
        aria-label={t('attributes.reorder.handle', {
          name,
          position: index + 1,
          total: rowCount,
        })}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove({
            from: index,
            to: index + ACTION_OFFSETS[nativeEvent.actionName],
          })
        }
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="drag-indicator" color="textMuted" />
      </Pressable>
    </View>
  );
}

/** Reorders the definitions of one object type. Each move is saved at once. */
export function ReorderSheet({ initialDefinitions, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const [definitions, setDefinitions] = useState(initialDefinitions);

  const [moveDefinition] = useAsyncAction(async ({ from, to }) => {
    const reorderedDefinitions = reorderItems(definitions, from, to);
    // The list expects its new order in the render that follows the drop.
    setDefinitions(reorderedDefinitions);
    try {
      await dispatch(reorderDefinitions(reorderedDefinitions));
    } catch (error) {
      setDefinitions(definitions);
      throw error;
    }
  });

  return (
    <Sheet
      title={t('attributes.reorder.title')}
      hasOwnList
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text variant="secondary" color="textMuted" style={styles.hint}>
        {t('attributes.reorder.hint')}
      </Text>
      <ReorderableList
        data={definitions}
        keyExtractor={({ id }) => id}
        onReorder={moveDefinition}
        renderItem={({ item, index }) => (
          <DraggableRow
            definition={item}
            index={index}
            rowCount={definitions.length}
            onMove={moveDefinition}
          />
        )}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  hint: { paddingHorizontal: SHEET_PADDING, paddingBottom: 8 },
  row: { flexDirection: 'row', backgroundColor: colors.surfaceBackground },
  definition: { flex: 1, paddingLeft: SHEET_PADDING, paddingRight: 0 },
  handle: { justifyContent: 'center', paddingHorizontal: SHEET_PADDING },
}));
