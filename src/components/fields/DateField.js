import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { formatDate, getToday } from '../../features/attributes/dateText';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Sheet } from '../modals/Sheet';
import { SelectField } from './SelectField';

/** Calls `onClose` with a date, or with null to clear. Today is a button because iOS reports no tap on the preselected day. */
function DateSheet({ title, value, onClose }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const locale = useFormatLocale();
  const theme = useTheme();
  const picker = (
    <DatePicker
      value={value}
      locale={locale}
      colorScheme={theme.name}
      onChange={onClose}
      onDismiss={() => onClose()}
    />
  );
  // Android's picker is a dialog, which would cover the sheet.
  if (Platform.OS === 'android') {
    return picker;
  }
  return (
    <Sheet
      title={title}
      contentStyle={styles.calendar}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('common.clear')}
            onPress={() => onClose(null)}
          />
          <Button
            label={t('inspector.fields.today')}
            onPress={() => onClose(getToday())}
          />
        </ButtonRow>
      }
    >
      {picker}
    </Sheet>
  );
}

/** `value` is 'YYYY-MM-DD' or null. */
export function DateField({ value, onChange, ...props }) {
  const { showOverlay } = useOverlays();
  const locale = useFormatLocale();
  const title = props.label ?? props['aria-label'];

  async function pickDate() {
    const date = await showOverlay(close => (
      <DateSheet title={title} value={value} onClose={close} />
    ));
    if (date !== undefined) {
      onChange(date);
    }
  }

  return (
    <SelectField
      text={value && formatDate(value, locale)}
      icon="event"
      onPress={pickDate}
      onClear={() => onChange(null)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignItems: 'center' } });
