import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';

/** Calls `onMove` with an offset of -1 or 1. */
export function PositionRow({ index, siblingCount, onMove }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="format-list-numbered"
      title={t('inspector.structure.position')}
      subtitle={t('inspector.structure.positionValue', {
        position: index + 1,
        total: siblingCount,
      })}
      style={styles.row}
      trailing={
        <>
          <IconButton
            icon="arrow-upward"
            color="iconForeground"
            label={t('inspector.structure.moveEarlier')}
            disabled={index === 0}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-downward"
            color="iconForeground"
            label={t('inspector.structure.moveLater')}
            disabled={index === siblingCount - 1}
            onPress={() => onMove(1)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 4, paddingVertical: 8 },
});
