import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { SHADOWS } from '../../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../../constants/fonts';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

const PROMPT_KEYS = {
  connect: 'editor.target.connect',
  moveAfter: 'editor.target.moveAfter',
  changeSource: 'editor.target.changeSource',
  changeTarget: 'editor.target.changeTarget',
};

/** Replaces the action bar while the next tap names a target. `name` is that of the selected element. */
export function TargetPrompt({ type, name, onCancel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const prompt = t(PROMPT_KEYS[type]);
  useAnnouncement(prompt);
  return (
    <View style={styles.bar}>
      <Icon name="touch-app" color="accentBright" />
      <View style={styles.texts}>
        <Text
          variant="labelBold"
          color="headerForeground"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {prompt}
        </Text>
        <Text
          variant="caption"
          color="headerMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {type === 'connect'
            ? t('editor.target.from', { name })
            : t('editor.target.for', { name })}
        </Text>
      </View>
      <Button
        variant="tonal"
        isCompact
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 5,
    paddingLeft: 12,
    borderRadius: 16,
    backgroundColor: colors.toolbarBackground,
    boxShadow: SHADOWS.floating,
  },
  texts: { flex: 1 },
}));
