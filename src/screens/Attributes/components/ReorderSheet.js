import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { DragHandle } from '../../../components/fields/DragHandle';
import { Sheet, SHEET_PADDING } from '../../../components/modals/Sheet';
import { createThemedStyles } from '../../../context/ThemeContext';
import { getText } from '../../../diagram/model/localizedText';
import { reorderDefinitions } from '../../../features/attributes/attributesThunks';
import { useLanguageOrder } from '../../../features/languages/useLanguageOrder';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { DefinitionRow } from './DefinitionRow';

function DraggableRow({ definition, index, rowCount, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getText(definition.name, useLanguageOrder(definition.projectId));
  return (
    <View style={styles.row}>
      <DefinitionRow
        definition={definition}
        accessory={null}
        style={styles.definition}
      />
      <DragHandle
        label={t('attributes.reorder.handle', {
          name,
          position: index + 1,
          total: rowCount,
        })}
        isFirst={index === 0}
        isLast={index === rowCount - 1}
        onMove={offset => onMove({ from: index, to: index + offset })}
      />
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
  row: {
    flexDirection: 'row',
    paddingRight: 10,
    backgroundColor: colors.surfaceBackground,
  },
  definition: { flex: 1, paddingLeft: SHEET_PADDING, paddingRight: 0 },
}));
