import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PickerField } from '../../../components/common/PickerField';
import { Text } from '../../../components/common/Text';
import { isReadableAsBitmap } from '../../../features/exports/bitmapSize';
import { RadioChips } from '../../../components/common/RadioChips';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getLanguageName } from '../../../i18n/modelLanguages';
import { SegmentedControl } from '../../../components/common/SegmentedControl';

/** The format, and the page size and content language where they apply. `choices` is the result of useExportChoices. */
export function FormatOptions({ choices, scene }) {
  const { t } = useTranslation();
  const { request, formats, pageSizes, updateChoices } = choices;
  const { format, scope, bundle, languageOrder } = request;
  const { languages } = bundle.project;
  const isTooLarge = format.isBitmap && scene && !isReadableAsBitmap(scene);
  const warning = isTooLarge && t('exports.hints.imageTooLarge');
  useAnnouncement(warning);
  const hasLanguageChoice = languages.length > 1 && format.value !== 'laneway';
  const translateOption = ({ value, labelKey }) => ({
    value,
    label: t(labelKey),
  });
  return (
    <View>
      <RadioChips
        label={t('exports.format')}
        options={formats.map(translateOption)}
        value={format.value}
        onChange={value => updateChoices({ format: value })}
      />
      <Text
        variant="secondary"
        color={isTooLarge ? 'errorForeground' : 'textMuted'}
        style={styles.hint}
      >
        {warning || t(format.hintKeys[scope])}
      </Text>
      {format.value === 'pdf' && (
        <View style={styles.option}>
          <SegmentedControl
            label={t('exports.pageSize')}
            options={pageSizes.map(translateOption)}
            value={request.pageSize}
            onChange={pageSize => updateChoices({ pageSize })}
          />
        </View>
      )}
      {hasLanguageChoice && (
        <PickerField
          label={t('exports.language')}
          options={languages.map(value => ({
            value,
            label: getLanguageName(value),
          }))}
          value={languageOrder[0]}
          onChange={language => updateChoices({ language })}
          style={styles.option}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: 4, paddingHorizontal: 2 },
  option: { paddingTop: 12 },
});
