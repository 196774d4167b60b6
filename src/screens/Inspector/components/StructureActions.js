import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Text } from '../../../components/common/Text';
import { ActionCard } from '../../../components/fields/ActionCard';
import {
  listSiblings,
  moveAmongSiblings,
} from '../../../diagram/operations/hierarchy/reorder';
import { useStructureActions } from '../useStructureActions';
import { PositionRow } from './PositionRow';

export const StructureActions = memo(function StructureActions({
  model,
  element,
  runStructureEdit,
  leaveForm,
  onClose,
}) {
  const { t } = useTranslation();
  const actions = useStructureActions(
    model,
    element,
    { runStructureEdit, leaveForm },
    onClose,
  );
  const siblings = listSiblings(model, element.id);

  function moveElement(offset) {
    runStructureEdit(draft => moveAmongSiblings(draft, element.id, offset));
  }

  if (actions.length === 0 && siblings.length === 1) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('inspector.structure.heading')} />
      <ActionCard>
        {siblings.length > 1 && (
          <PositionRow
            index={siblings.indexOf(element)}
            siblingCount={siblings.length}
            onMove={moveElement}
          />
        )}
        {actions.map(action => (
          <ListRow
            key={action.icon}
            aria-label={action.title}
            accessibilityHint={action.subtitle}
            {...action}
          />
        ))}
      </ActionCard>
      <Text variant="secondary" color="textMuted" style={styles.hint}>
        {t('inspector.structure.hint')}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  hint: { paddingTop: 8, paddingHorizontal: 2 },
});
