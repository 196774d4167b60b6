import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PAGE_MARGIN } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowClass } from '../../hooks/useWindowClass';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MIN_WIDTH_FOR_BUTTON_TEXT = 360;

export function NotSavedBanner({ onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowClass();
  const retryProps = { label: t('common.retry'), onPress: onRetry };
  const message = t('common.notSaved');
  useAnnouncement(message);
  return (
    <View style={styles.banner}>
      <Icon name="error" size={20} color="errorForeground" />
      <Text
        role="alert"
        variant="label"
        color="errorForeground"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.message}
      >
        {message}
      </Text>
      {width / fontScale >= MIN_WIDTH_FOR_BUTTON_TEXT ? (
        <Button variant="plain" isCompact {...retryProps} />
      ) : (
        <IconButton icon="refresh" color="iconForeground" {...retryProps} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: PAGE_MARGIN,
    paddingVertical: 4,
    backgroundColor: colors.errorTint,
  },
  message: { flex: 1 },
}));
