import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionedList } from '../../../components/cards/SectionedList';
import { Chip } from '../../../components/common/Chip';
import { EmptyState } from '../../../components/common/EmptyState';
import { NotSavedBanner } from '../../../components/common/NotSavedBanner';
import { FORM_COLUMN_STYLE } from '../../../constants/dimensions';
import { rankValues } from '../../../features/attributes/attributeValues';
import { getObjectTypeName } from '../../../features/attributes/objectTypes';
import { useSequentialFocus } from '../../../hooks/useSequentialFocus';
import { useFillIn } from '../useFillIn';
import { FillInRow } from './FillInRow';
import { FillProgress } from './FillProgress';

export function FillInList({ models, definition, languageOrder }) {
  const { t } = useTranslation();
  const fillIn = useFillIn(models, definition, languageOrder);
  // A snapshot, so that a row does not leave the list at its first character.
  const [missingRows, setMissingRows] = useState(null);
  const [activeRow, setActiveRow] = useState(null);
  const shownRows = missingRows ?? fillIn.rows;
  const { listRef, getInputProps } = useSequentialFocus(shownRows);
  const totalCount = fillIn.rows.length;

  function listSuggestions() {
    const otherRows = fillIn.rows.filter(row => row !== activeRow);
    return rankValues(otherRows.map(row => fillIn.getInput(row).trim()));
  }

  function renderRow(row, index) {
    const errorKey = fillIn.getErrorKey(row);
    const inputProps = getInputProps(index);
    const hasSuggestions = row === activeRow && definition.dataType === 'text';
    return (
      <FillInRow
        // Without a key, a recycled input would keep the focus and write to another row.
        key={row.key}
        model={row.model}
        object={row.object}
        definition={definition}
        languageOrder={languageOrder}
        value={fillIn.getInput(row)}
        error={errorKey && t(errorKey)}
        suggestions={hasSuggestions ? listSuggestions() : []}
        onChange={input => fillIn.changeInput(row, input)}
        inputProps={{
          ...inputProps,
          onFocus: () => setActiveRow(row),
          onSuggestionUsed: inputProps.onSubmitEditing,
        }}
      />
    );
  }

  if (totalCount === 0) {
    return (
      <EmptyState
        icon="edit-note"
        title={t('attributes.fillIn.emptyTitle')}
        message={t('attributes.fillIn.emptyMessage', {
          type: getObjectTypeName(t, definition.objectType),
        })}
      />
    );
  }
  return (
    <>
      {fillIn.hasFailed && <NotSavedBanner onRetry={fillIn.retryFailed} />}
      <View style={styles.toolbar}>
        <FillProgress
          filledCount={totalCount - fillIn.unfilledRows.length}
          totalCount={totalCount}
        />
        <Chip
          label={t('attributes.fillIn.all')}
          isSelected={!missingRows}
          onPress={() => setMissingRows(null)}
        />
        <Chip
          label={t('attributes.fillIn.missing')}
          isSelected={Boolean(missingRows)}
          onPress={() => setMissingRows(fillIn.unfilledRows)}
        />
      </View>
      {shownRows.length === 0 ? (
        <EmptyState
          icon="task-alt"
          title={t('attributes.fillIn.completeTitle')}
          message={t('attributes.fillIn.completeMessage')}
        />
      ) : (
        <SectionedList ref={listRef} rows={shownRows} renderRow={renderRow} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    ...FORM_COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 12,
    paddingBottom: 4,
  },
});
