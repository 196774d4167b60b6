import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FORM_COLUMN_STYLE } from '../../constants/dimensions';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useSequentialFocus } from '../../hooks/useSequentialFocus';
import { useWindowClass } from '../../hooks/useWindowClass';
import { SectionedList } from '../cards/SectionedList';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { NotSavedBanner } from '../common/NotSavedBanner';
import { ProgressSummary } from './ProgressSummary';

/**
 * A SectionedList with an input in each of `rows`, its progress, and a filter for `blankRows`. `autoSave` is
 * the result of useAutoSave. `renderRow(row, inputProps, isActive)` spreads `inputProps` on its text input.
 */
export function InputList({
  rows,
  blankRows,
  autoSave,
  progressLabel,
  completeTitle,
  completeMessage,
  renderRow,
}) {
  const { t } = useTranslation();
  const { isKeyboardOpen } = useContentInsets();
  const { isLandscape, isTablet } = useWindowClass();
  // The keyboard leaves a phone in landscape room for one row only.
  const hasToolbar = !isKeyboardOpen || !isLandscape || isTablet;
  // A snapshot, so that a row does not leave the list at its first character.
  const [missingRows, setMissingRows] = useState(null);
  const [activeRow, setActiveRow] = useState(null);
  const shownRows = missingRows ?? rows;
  const { listRef, getInputProps } = useSequentialFocus(shownRows);

  // The list shrinks above the keyboard, which can hide the active row.
  useEffect(() => {
    if (isKeyboardOpen && activeRow) {
      listRef.current?.scrollToItem({
        item: activeRow,
        viewPosition: 0.5,
        animated: true,
      });
    }
  }, [isKeyboardOpen, activeRow, listRef]);

  function renderInputRow(row, index) {
    const inputProps = {
      ...getInputProps(index),
      onFocus: () => setActiveRow(row),
    };
    // Without a key, a recycled input would keep the focus and write to another row.
    return (
      <View key={row.key}>{renderRow(row, inputProps, row === activeRow)}</View>
    );
  }

  return (
    <>
      {autoSave.hasFailed && <NotSavedBanner onRetry={autoSave.retryFailed} />}
      {hasToolbar && (
        <View style={styles.toolbar}>
          <ProgressSummary
            label={progressLabel}
            ratio={1 - blankRows.length / rows.length}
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
            onPress={() => setMissingRows(blankRows)}
          />
        </View>
      )}
      {shownRows.length === 0 ? (
        <EmptyState
          icon="task-alt"
          title={completeTitle}
          message={completeMessage}
        />
      ) : (
        <SectionedList
          ref={listRef}
          rows={shownRows}
          renderRow={renderInputRow}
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
