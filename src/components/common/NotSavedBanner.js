import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PAGE_MARGIN } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export function NotSavedBanner({ onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t('common.notSaved');
  useAnnouncement(message);
  return (
    <View style={styles.banner}>
      <Icon name="error" size={20} color="errorForeground" />
      <Text
        role="alert"
        variant="label"
        color="errorForeground"
        style={styles.message}
      >
        {message}
      </Text>
      <Button
        variant="plain"
        isCompact
        label={t('common.retry')}
        onPress={onRetry}
      />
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
