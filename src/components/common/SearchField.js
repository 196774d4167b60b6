import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/dimensions';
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
        inputStyle={styles.input}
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
  input: { paddingHorizontal: TOUCH_TARGET_SIZE },
  searchIcon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
