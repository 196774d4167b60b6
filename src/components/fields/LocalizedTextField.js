import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { ITALIC_STYLE, MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';
import { getLanguageOrder, getText } from '../../diagram/model/localizedText';
import { getLanguageName } from '../../i18n/modelLanguages';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';

function LanguageTabs({ name, languages, selectedLanguage, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      role="tablist"
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
    >
      {languages.map(language => {
        const isSelected = language === selectedLanguage;
        return (
          <Touchable
            key={language}
            role="tab"
            aria-label={t('inspector.fields.inLanguage', {
              name,
              language: getLanguageName(language),
            })}
            aria-selected={isSelected}
            onPress={() => onSelect(language)}
            style={styles.target}
          >
            <View style={[styles.tab, isSelected && styles.selectedTab]}>
              <Text
                variant="captionBold"
                color={isSelected ? 'controlForeground' : 'controlFill'}
                maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              >
                {language.toUpperCase()}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

/** Edits the entry of `value` for `language`. The text of another language is only ever the placeholder. */
export function LocalizedTextField({
  value,
  project,
  language,
  onChange,
  onLanguageChange,
  ...props
}) {
  const styles = useStyles();
  const text = value[language] ?? '';
  return (
    <TextField
      value={text}
      placeholder={text ? undefined : getText(value, getLanguageOrder(project))}
      inputStyle={!text && styles.fallback}
      onChangeText={newText => onChange({ ...value, [language]: newText })}
      accessory={
        project.languages.length > 1 && (
          <LanguageTabs
            name={props.label}
            languages={project.languages}
            selectedLanguage={language}
            onSelect={onLanguageChange}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: { maxWidth: '64%', flexGrow: 0, marginVertical: -8, marginRight: -2 },
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  tab: {
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: 6,
    backgroundColor: colors.controlTint,
  },
  selectedTab: { backgroundColor: colors.controlFill },
  fallback: ITALIC_STYLE,
}));
