import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RowCard } from '../../components/cards/RowCard';
import { Header } from '../../components/common/Header';
import { Icon } from '../../components/common/Icon';
import { PendingState } from '../../components/common/PendingState';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { ProgressSummary } from '../../components/fields/ProgressSummary';
import { LanguageListEditor } from '../../components/languages/LanguageListEditor';
import { useOverlays } from '../../context/OverlayContext';
import {
  addLanguage,
  removeLanguage,
  setDefaultLanguage,
} from '../../features/languages/languagesThunks';
import {
  listDistinctTexts,
  listProjectTexts,
} from '../../features/languages/listProjectTexts';
import { selectProject } from '../../features/library/librarySelectors';
import { loadBundle } from '../../features/storage/storageThunks';
import { useBundle } from '../../features/storage/useBundle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getLanguageName } from '../../i18n/modelLanguages';

function TranslateRow({ language, projectTexts, onPress }) {
  const { t } = useTranslation();
  const name = getLanguageName(language);
  const totalCount = projectTexts.length;
  const translatedCount = projectTexts.filter(
    ({ text }) => text[language],
  ).length;
  return (
    <Touchable
      aria-label={t('languages.translateInto', { name })}
      style={styles.row}
      onPress={onPress}
    >
      <Icon name="translate" />
      <View style={styles.texts}>
        <Text variant="bodyMedium">{name}</Text>
        <ProgressSummary
          label={t('languages.progress', { translatedCount, totalCount })}
          ratio={translatedCount / Math.max(1, totalCount)}
        />
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

export function LanguagesScreen({ navigation, route }) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showConfirmation } = useOverlays();
  const project = useSelector(state => selectProject(state, projectId));
  const { bundle, error, reloadBundle } = useBundle(projectId);
  const projectTexts = useMemo(
    () => bundle && listDistinctTexts(bundle),
    [bundle],
  );
  const [runThunk] = useAsyncAction(dispatch);

  const [confirmRemoval] = useAsyncAction(async language => {
    const wholeBundle = await dispatch(
      loadBundle(projectId, { includesDeleted: true }),
    );
    const affectedTexts = listProjectTexts(wholeBundle).filter(
      ({ text }) => text[language],
    );
    const count = affectedTexts.filter(
      ({ text }) => Object.keys(text).length > 1,
    ).length;
    const isConfirmed =
      count === 0 ||
      (await showConfirmation({
        title: t('languages.removeTitle', { name: getLanguageName(language) }),
        message: t('languages.removeMessage', { count }),
        confirmLabel: t('languages.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await dispatch(removeLanguage(project, language));
      reloadBundle();
    }
  });

  return (
    <Screen
      header={
        <Header
          title={t('languages.title')}
          subtitle={project.name}
          onBack={navigation.goBack}
        />
      }
    >
      {bundle ? (
        <ScrollPage>
          <SectionHeading title={t('languages.heading')} />
          <LanguageListEditor
            languages={project.languages}
            defaultLanguage={project.defaultLanguage}
            onAdd={language => runThunk(addLanguage(projectId, language))}
            onSetDefault={language =>
              runThunk(setDefaultLanguage(projectId, language))
            }
            onRemove={confirmRemoval}
          />
          <Text variant="secondary" color="textMuted" style={styles.hint}>
            {t('languages.hint')}
          </Text>
          {project.languages.length > 1 && (
            <>
              <SectionHeading title={t('languages.translate')} />
              <RowCard>
                {project.languages.map(language => (
                  <TranslateRow
                    key={language}
                    language={language}
                    projectTexts={projectTexts}
                    onPress={() =>
                      navigation.navigate('Translate', { projectId, language })
                    }
                  />
                ))}
              </RowCard>
            </>
          )}
        </ScrollPage>
      ) : (
        <PendingState error={error} onRetry={reloadBundle} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: 10, paddingHorizontal: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    paddingVertical: 14,
    paddingLeft: 20,
    paddingRight: 10,
  },
  texts: { flex: 1 },
});
