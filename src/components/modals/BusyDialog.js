import { ActivityIndicator, View } from 'react-native';
import { Text } from '../common/Text';
import { ModalLayer } from './ModalLayer';
import { RADII, SHADOWS } from '../../constants/dimensions';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const ignoreDismissal = () => {};

/** A spinner that the user cannot dismiss. */
export function BusyDialog({ message }) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <ModalLayer onClose={ignoreDismissal} style={styles.layer}>
      <View
        accessible
        role="progressbar"
        aria-label={message}
        style={styles.surface}
      >
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.iconForeground}
        />
        <Text variant="bodyMedium" align="center" numberOfLines={3}>
          {message}
        </Text>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { alignItems: 'center', justifyContent: 'center' },
  surface: {
    width: 260,
    gap: 16,
    padding: 28,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.floating,
  },
}));
