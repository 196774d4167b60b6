import DateTimePicker from '@react-native-community/datetimepicker';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useStableCallback } from '../hooks/useStableCallback';

// Noon exists on every date; daylight saving time can skip midnight.
function parseLocalDate(value) {
  const [year, month, day] = value.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

function formatLocalDate(date) {
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

export function DatePicker({
  value,
  locale,
  colorScheme,
  onChange,
  onDismiss,
}) {
  // Android resets the open dialog whenever the date or a callback changes.
  const date = useMemo(
    () => (value ? parseLocalDate(value) : new Date()),
    [value],
  );
  const handleValueChange = useStableCallback((event, pickedDate) =>
    onChange(formatLocalDate(pickedDate)),
  );
  const handleDismiss = useStableCallback(onDismiss);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={date}
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
