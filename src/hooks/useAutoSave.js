import { useState } from 'react';
import { useLeaveConfirmation } from './useLeaveConfirmation';

/**
 * State of a list of inputs that save on each change, through `saveValue(row, value)`. A row has a `key`.
 * A value whose write failed stays on screen, and leaving asks first.
 */
export function useAutoSave(saveValue) {
  const [entries, setEntries] = useState({});
  const failedEntries = Object.values(entries).filter(
    ({ hasFailed }) => hasFailed,
  );
  useLeaveConfirmation(failedEntries.length > 0);

  function updateEntry(key, fields) {
    setEntries(current => ({
      ...current,
      [key]: { ...current[key], ...fields },
    }));
  }

  function changeValue(row, value) {
    updateEntry(row.key, { row, value });
    saveValue(row, value).then(
      () => updateEntry(row.key, { hasFailed: false }),
      () => updateEntry(row.key, { hasFailed: true }),
    );
  }

  return {
    getValue: (row, storedValue) =>
      entries[row.key] ? entries[row.key].value : storedValue,
    changeValue,
    hasFailed: failedEntries.length > 0,
    retryFailed: () =>
      failedEntries.forEach(({ row, value }) => changeValue(row, value)),
  };
}
