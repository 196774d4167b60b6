import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../../../components/common/EmptyState';
import { InputList } from '../../../components/fields/InputList';
import { groupItems } from '../../../diagram/collections';
import {
  getLanguageOrder,
  getText,
} from '../../../diagram/model/localizedText';
import { languageActivated } from '../../../features/languages/languagesSlice';
import { saveTranslation } from '../../../features/languages/languagesThunks';
import { listDistinctTexts } from '../../../features/languages/listProjectTexts';
import { useAutoSave } from '../../../hooks/useAutoSave';
import { getLanguageName } from '../../../i18n/modelLanguages';
import { TranslationRow } from './TranslationRow';

function buildRows(bundle, language, t) {
  const sourceOrder = getLanguageOrder(bundle.project).filter(
    code => code !== language,
  );
  const textsByDiagram = groupItems(
    listDistinctTexts(bundle),
    ({ diagram }) => diagram,
  );
  return [...textsByDiagram].flatMap(([diagram, projectTexts]) => {
    const section = {
      title: diagram
        ? getText(diagram.name, sourceOrder)
        : t('languages.attributes'),
    };
    return projectTexts.map(projectText => ({
      ...projectText,
      section,
      sourceText: getText(projectText.text, sourceOrder),
    }));
  });
}

export function TranslationList({ bundle, language }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const rows = useMemo(
    () => buildRows(bundle, language, t),
    [bundle, language, t],
  );
  const autoSave = useAutoSave(({ occurrences }, text) => {
    // The editor and the export then start in the language that was just translated.
    dispatch(languageActivated({ projectId: bundle.project.id, language }));
    return Promise.all(
      occurrences.map(projectText =>
        dispatch(saveTranslation(projectText, language, text)),
      ),
    );
  });
  const getTranslation = row =>
    autoSave.getValue(row, row.text[language] ?? '');
  const untranslatedRows = rows.filter(
    row => getTranslation(row).trim() === '',
  );

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="translate"
        title={t('languages.emptyTitle')}
        message={t('languages.emptyMessage')}
      />
    );
  }
  return (
    <InputList
      rows={rows}
      blankRows={untranslatedRows}
      autoSave={autoSave}
      progressLabel={t('languages.progress', {
        translatedCount: rows.length - untranslatedRows.length,
        totalCount: rows.length,
      })}
      completeTitle={t('languages.completeTitle')}
      completeMessage={t('languages.completeMessage')}
      renderRow={(row, inputProps) => (
        <TranslationRow
          row={row}
          placeholder={getLanguageName(language)}
          value={getTranslation(row)}
          onChangeText={text => autoSave.changeValue(row, text)}
          {...inputProps}
        />
      )}
    />
  );
}
