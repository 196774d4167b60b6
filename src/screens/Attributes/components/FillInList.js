import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { InputList } from '../../../components/fields/InputList';
import { rankValues } from '../../../features/attributes/attributeValues';
import { getObjectTypeName } from '../../../features/attributes/objectTypes';
import { useFillIn } from '../useFillIn';
import { FillInRow } from './FillInRow';

export function FillInList({ models, definition, languageOrder }) {
  const { t } = useTranslation();
  const { rows, blankRows, autoSave, getInput, getErrorKey } = useFillIn(
    models,
    definition,
    languageOrder,
  );

  function listSuggestions(activeRow) {
    const otherRows = rows.filter(row => row !== activeRow);
    return rankValues(otherRows.map(row => getInput(row).trim()));
  }

  function renderRow(row, inputProps, isActive) {
    const errorKey = getErrorKey(row);
    const hasSuggestions = isActive && definition.dataType === 'text';
    return (
      <FillInRow
        model={row.model}
        object={row.object}
        definition={definition}
        languageOrder={languageOrder}
        value={getInput(row)}
        error={errorKey && t(errorKey)}
        suggestions={hasSuggestions ? listSuggestions(row) : []}
        onChange={input => autoSave.changeValue(row, input)}
        inputProps={{
          ...inputProps,
          onSuggestionUsed: inputProps.onSubmitEditing,
        }}
      />
    );
  }

  if (rows.length === 0) {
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
    <InputList
      rows={rows}
      blankRows={blankRows}
      autoSave={autoSave}
      progressLabel={t('attributes.fillIn.progress', {
        filledCount: rows.length - blankRows.length,
        totalCount: rows.length,
      })}
      completeTitle={t('attributes.fillIn.completeTitle')}
      completeMessage={t('attributes.fillIn.completeMessage')}
      renderRow={renderRow}
    />
  );
}
