import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Text } from '../../components/common/Text';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** A banner, not a toast: it has to last while the user sets up the projector. */
export function DisplayOffer({ onAccept, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t('presentation.offer.message');
  useAnnouncement(message);
  return (
    <View style={styles.banner}>
      <View style={styles.summary}>
        <Icon name="connected-tv" color="controlFill" />
        <Text
          variant="labelBold"
          color="controlFill"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button isCompact label={t('presentation.start')} onPress={onAccept} />
        <IconButton
          icon="close"
          label={t('presentation.offer.dismiss')}
          color="controlFill"
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    padding: 6,
    paddingLeft: 16,
    backgroundColor: colors.controlTint,
  },
  summary: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
}));
