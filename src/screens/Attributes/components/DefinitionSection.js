import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../../components/cards/RowCard';
import { IconButton } from '../../../components/common/IconButton';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { useOverlays } from '../../../context/OverlayContext';
import { getObjectTypeName } from '../../../features/attributes/objectTypes';
import { DefinitionRow } from './DefinitionRow';
import { ReorderSheet } from './ReorderSheet';

/** The `definitions` of one object type. */
export function DefinitionSection({ definitions, onEdit }) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const title = getObjectTypeName(t, definitions[0].objectType);

  function showReorderSheet() {
    showOverlay(close => (
      <ReorderSheet initialDefinitions={definitions} onClose={close} />
    ));
  }

  return (
    <>
      <View style={styles.header}>
        <SectionHeading title={title} style={styles.title} />
        {definitions.length > 1 && (
          <IconButton
            icon="swap-vert"
            size={22}
            color="iconForeground"
            label={t('attributes.reorder.open', { name: title })}
            onPress={showReorderSheet}
            style={styles.reorder}
          />
        )}
      </View>
      <RowCard>
        {definitions.map(definition => (
          <DefinitionRow
            key={definition.id}
            definition={definition}
            hasChevron
            onPress={() => onEdit(definition)}
          />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-end' },
  title: { flex: 1 },
  reorder: { paddingTop: 10 },
});
