import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCardSegment } from '../../../components/cards/RowCard';
import { SectionHeading } from '../../../components/common/SectionHeading';
import {
  FLOATING_BUTTON_CLEARANCE,
  PAGE_MARGIN,
} from '../../../constants/dimensions';
import { useFormatLocale } from '../../../hooks/useFormatLocale';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { createDateFormatter } from '../createDateFormatter';
import { FolderRow } from './FolderRow';
import { ProjectCard } from './ProjectCard';

const CARD_GAP = 12;
const COMPACT_WINDOW_WIDTH = 360;
const TWO_COLUMN_WINDOW_WIDTH = 1050;

function listSectionEntries(title, kind, rows) {
  const entries = rows.map((row, index) => ({
    key: row[kind].id,
    kind,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return rows.length > 0
    ? [{ key: `heading:${kind}`, kind: 'heading', title }, ...entries]
    : [];
}

/** The folders and projects of the open folder, or of a filter. It scrolls to its top when `scrollKey` changes. */
export function ProjectList({ folderRows, projectRows, scrollKey, handlers }) {
  const { t } = useTranslation();
  const locale = useFormatLocale();
  const { width, fontScale } = useWindowClass();
  const listRef = useRef(null);
  const formatDate = useMemo(() => createDateFormatter(t, locale), [t, locale]);
  const isCompact = width / fontScale < COMPACT_WINDOW_WIDTH;
  const columnCount = width / fontScale >= TWO_COLUMN_WINDOW_WIDTH ? 2 : 1;
  const hasToggleColumn = folderRows.some(row => row.hasChildren);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  function renderEntry({ kind, title, row, isFirst, isLast }) {
    if (kind === 'heading') {
      return <SectionHeading title={title} style={styles.heading} />;
    }
    if (kind === 'folder') {
      return (
        <View style={isLast && styles.lastFolder}>
          <RowCardSegment isFirst={isFirst} isLast={isLast}>
            <FolderRow
              row={row}
              hasToggleColumn={hasToggleColumn}
              isCompact={isCompact}
              handlers={handlers}
            />
          </RowCardSegment>
        </View>
      );
    }
    return (
      <View style={styles.project}>
        <ProjectCard
          {...row}
          dateText={formatDate(row.project.updatedAt)}
          isCompact={isCompact}
          handlers={handlers}
        />
      </View>
    );
  }

  return (
    <FlashList
      // FlashList keeps the row heights of a grid when its column count changes.
      key={columnCount}
      ref={listRef}
      data={[
        ...listSectionEntries(t('library.folders'), 'folder', folderRows),
        ...listSectionEntries(t('library.projects'), 'project', projectRows),
      ]}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.kind}
      renderItem={({ item: entry }) => (
        <View style={styles.cell}>{renderEntry(entry)}</View>
      )}
      numColumns={columnCount}
      overrideItemLayout={(layout, entry) => {
        layout.span = entry.kind === 'project' ? 1 : columnCount;
      }}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: PAGE_MARGIN - CARD_GAP / 2,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  cell: { flexGrow: 1, paddingHorizontal: CARD_GAP / 2 },
  heading: { paddingTop: 12 },
  lastFolder: { paddingBottom: 8 },
  project: { flexGrow: 1, paddingBottom: CARD_GAP },
});
