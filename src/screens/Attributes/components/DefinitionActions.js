import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { ActionCard } from '../../../components/fields/ActionCard';
import { isAttributeFilled } from '../../../diagram/operations/listDiagramWarnings';

/** `values` holds the value, or null, of each object to which the attribute applies. */
export function DefinitionActions({ values, onFillIn, onDelete }) {
  const { t } = useTranslation();
  const progress = t('attributes.fillIn.progress', {
    filledCount: values.filter(isAttributeFilled).length,
    totalCount: values.length,
  });
  return (
    <ActionCard style={styles.card}>
      <ListRow
        icon="edit-note"
        aria-label={t('attributes.fillIn.action')}
        accessibilityHint={progress}
        title={t('attributes.fillIn.action')}
        subtitle={progress}
        hasChevron
        onPress={onFillIn}
      />
      <ListRow
        icon="delete"
        aria-label={t('attributes.deletion.action')}
        title={t('attributes.deletion.action')}
        isDestructive
        onPress={onDelete}
      />
    </ActionCard>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 16 } });
