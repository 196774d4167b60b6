import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** `label` is both the placeholder and the accessibility label. */
export function SearchField({ label, value, onChangeText, style, ...props }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.container, style]}>
      <TextField
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        inputStyle={[styles.input, value !== '' && styles.filledInput]}
        {...props}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" color="textMuted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="cancel"
          size={20}
          label={t('common.clear')}
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: TOUCH_TARGET_SIZE },
  filledInput: { paddingRight: TOUCH_TARGET_SIZE },
  searchIcon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
