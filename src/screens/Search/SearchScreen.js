import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionedList } from '../../components/cards/SectionedList';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { PendingState } from '../../components/common/PendingState';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { Text } from '../../components/common/Text';
import { FORM_COLUMN_STYLE } from '../../constants/dimensions';
import { searchEntries } from '../../features/search/searchIndex';
import { useSearchIndex } from '../../features/search/useSearchIndex';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ResultRow } from './components/ResultRow';

function ResultSummary({ results }) {
  const { t } = useTranslation();
  const summary = t('search.summary', {
    results: t('search.resultCount', { count: results.length }),
    count: new Set(results.map(({ section }) => section)).size,
  });
  useAnnouncement(summary);
  return (
    <Text variant="secondary" color="textMuted" style={styles.summary}>
      {summary}
    </Text>
  );
}

function SearchResults({ index, query, onOpen }) {
  const { t } = useTranslation();
  const results = useMemo(() => searchEntries(index, query), [index, query]);
  if (query === '') {
    return (
      <EmptyState
        icon="search"
        title={t('search.idleTitle')}
        message={t('search.idleMessage')}
      />
    );
  }
  if (results.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        title={t('search.noMatchTitle')}
        message={t('search.noMatchMessage', { query })}
      />
    );
  }
  return (
    <SectionedList
      rows={results}
      renderRow={entry => (
        <ResultRow entry={entry} query={query} onPress={() => onOpen(entry)} />
      )}
      ListHeaderComponent={<ResultSummary results={results} />}
    />
  );
}

/** `diagramId` names the editor that opened the search, to which a result in that diagram returns. */
export function SearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { index, error, reloadIndex } = useSearchIndex(route.params.projectId);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  function openResult({ diagram, element }) {
    // A new `relatedIds` array makes an open editor focus the same object again.
    const params = {
      diagramId: diagram.id,
      focusObjectId: element.id,
      relatedIds: [],
    };
    if (diagram.id === route.params.diagramId) {
      navigation.popTo('Editor', params, { merge: true });
    } else {
      navigation.navigate('Editor', params);
    }
  }

  return (
    <Screen
      header={
        <Header onBack={navigation.goBack}>
          <SearchField
            label={t('search.field')}
            value={query}
            onChangeText={setQuery}
            autoFocus
            style={styles.field}
          />
        </Header>
      }
    >
      {index ? (
        <SearchResults
          index={index}
          query={deferredQuery}
          onOpen={openResult}
        />
      ) : (
        <PendingState error={error} onRetry={reloadIndex} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginRight: 12, marginVertical: 8 },
  summary: { ...FORM_COLUMN_STYLE, paddingTop: 16, marginBottom: -6 },
});
