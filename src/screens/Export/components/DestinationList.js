import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../../components/cards/RowCard';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { TOUCH_TARGET_SIZE } from '../../../constants/dimensions';
import { useCloudLink } from '../../../features/cloud/useCloudLink';
import { DESTINATIONS } from '../../../features/exports/exportOptions';

export function DestinationList({ destination, onChange }) {
  const { t } = useTranslation();
  const { statusText } = useCloudLink();

  function renderRow({ value, icon, labelKey }) {
    const isChecked = value === destination;
    const status = value === 'cloudService' ? statusText : undefined;
    return (
      <ListRow
        key={value}
        role="radio"
        aria-label={t(labelKey)}
        aria-checked={isChecked}
        accessibilityHint={status}
        icon={icon}
        title={t(labelKey)}
        subtitle={isChecked && status}
        trailing={
          <Icon
            name={isChecked ? 'radio-button-checked' : 'radio-button-unchecked'}
            color={isChecked ? 'controlFill' : 'textMuted'}
          />
        }
        onPress={() => onChange(value)}
        style={styles.row}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('exports.destination')}>
      <RowCard>{DESTINATIONS.map(renderRow)}</RowCard>
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET_SIZE } });
