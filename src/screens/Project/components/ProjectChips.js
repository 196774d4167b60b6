import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { PAGE_MARGIN } from '../../../constants/dimensions';
import { joinDetails } from '../../../diagram/text/joinDetails';
import { listLanguageLabels } from '../../../features/library/listLanguageLabels';

export function ProjectChips({ languages, onOpenScreen, onCopy }) {
  const { t } = useTranslation();
  const languageText = joinDetails(listLanguageLabels(languages));
  const openLanguages = () => onOpenScreen('Languages');
  const openAttributes = () => onOpenScreen('Attributes');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      <Chip
        icon="translate"
        label={languageText}
        aria-label={t('project.languages', { languages: languageText })}
        onPress={openLanguages}
      />
      <Chip
        icon="tune"
        label={t('project.attributes')}
        onPress={openAttributes}
      />
      <Chip
        icon="content-copy"
        label={t('library.copy')}
        aria-label={t('project.copyProject')}
        onPress={onCopy}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: {
    columnGap: 8,
    paddingTop: 12,
    paddingBottom: 6,
    paddingHorizontal: PAGE_MARGIN,
  },
});
