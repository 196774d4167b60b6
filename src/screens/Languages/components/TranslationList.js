import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SectionedList } from '../../../components/cards/SectionedList';
import { Chip } from '../../../components/common/Chip';
import { EmptyState } from '../../../components/common/EmptyState';
import { NotSavedBanner } from '../../../components/common/NotSavedBanner';
import { FORM_COLUMN_STYLE } from '../../../constants/dimensions';
import { groupItems } from '../../../diagram/collections';
import {
  getLanguageOrder,
  getText,
} from '../../../diagram/model/localizedText';
import { saveTranslation } from '../../../features/languages/languagesThunks';
import { listProjectTexts } from '../../../features/languages/listProjectTexts';
import { useAutoSave } from '../../../hooks/useAutoSave';
import { useSequentialFocus } from '../../../hooks/useSequentialFocus';
import { getLanguageName } from '../../../i18n/modelLanguages';
import { TranslationProgress } from './TranslationProgress';
import { TranslationRow } from './TranslationRow';

function buildRows(bundle, language, t) {
  const sourceOrder = getLanguageOrder(bundle.project).filter(
    code => code !== language,
  );
  const textsByDiagram = groupItems(
    listProjectTexts(bundle),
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
  const allRows = useMemo(
    () => buildRows(bundle, language, t),
    [bundle, language, t],
  );
  // A snapshot, so that a row does not leave the list at its first character.
  const [missingRows, setMissingRows] = useState(null);
  const rows = missingRows ?? allRows;
  const autoSave = useAutoSave((row, text) =>
    dispatch(saveTranslation(row, language, text)),
  );
  const { listRef, getInputProps } = useSequentialFocus(rows);
  const getTranslation = row =>
    autoSave.getValue(row, row.text[language] ?? '');
  const untranslatedRows = allRows.filter(
    row => getTranslation(row).trim() === '',
  );

  if (allRows.length === 0) {
    return (
      <EmptyState
        icon="translate"
        title={t('languages.emptyTitle')}
        message={t('languages.emptyMessage')}
      />
    );
  }
  return (
    <>
      {autoSave.hasFailed && <NotSavedBanner onRetry={autoSave.retryFailed} />}
      <View style={styles.toolbar}>
        <TranslationProgress
          translatedCount={allRows.length - untranslatedRows.length}
          totalCount={allRows.length}
          style={styles.progress}
        />
        <Chip
          label={t('languages.all')}
          isSelected={!missingRows}
          onPress={() => setMissingRows(null)}
        />
        <Chip
          label={t('languages.missing')}
          isSelected={Boolean(missingRows)}
          onPress={() => setMissingRows(untranslatedRows)}
        />
      </View>
      {rows.length === 0 ? (
        <EmptyState
          icon="task-alt"
          title={t('languages.completeTitle')}
          message={t('languages.completeMessage')}
        />
      ) : (
        <SectionedList
          ref={listRef}
          rows={rows}
          renderRow={(row, index) => (
            <TranslationRow
              // Without a key, a recycled input would keep the focus and write to another row.
              key={row.key}
              row={row}
              placeholder={getLanguageName(language)}
              value={getTranslation(row)}
              onChangeText={text => autoSave.changeValue(row, text)}
              {...getInputProps(index)}
            />
          )}
        />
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
  progress: { flex: 1, marginRight: 8 },
});
