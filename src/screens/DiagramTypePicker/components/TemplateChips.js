import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Text } from '../../../components/common/Text';
import { PAGE_MARGIN } from '../../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../../constants/fonts';

export function TemplateChips({ templates, selectedTemplate, onSelect }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      <Text variant="labelBold" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
        {t('project.template')}
      </Text>
      {templates.map(template => (
        <Chip
          key={template.id}
          label={t(template.nameKey)}
          isSelected={template === selectedTemplate}
          onPress={() => onSelect(template)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN, marginTop: -4 },
  row: { alignItems: 'center', gap: 8, paddingHorizontal: PAGE_MARGIN },
});
