import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { FittedText } from '../../../components/common/FittedText';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { FORM_COLUMN_STYLE, RADII } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../context/ThemeContext';
import { formatCounts } from '../../../features/library/formatCounts';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

export function SummaryBanner({ counts, skippedCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('imports.finished');
  useAnnouncement(title);
  return (
    <View style={styles.banner}>
      <View style={styles.disc}>
        <Icon name="check" size={32} color="controlForeground" />
      </View>
      <View style={styles.texts}>
        <FittedText role="heading" variant="title">
          {title}
        </FittedText>
        <Text variant="secondary" color="textMuted">
          {formatCounts(t, counts) || t('imports.noContent')}
        </Text>
        <Badge
          tone={skippedCount > 0 ? 'accent' : 'neutral'}
          label={
            skippedCount > 0
              ? t('imports.skippedCount', { count: skippedCount })
              : t('imports.nothingSkipped')
          }
          style={styles.badge}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    ...FORM_COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingTop: 24,
    paddingBottom: 4,
  },
  disc: {
    padding: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlFill,
  },
  texts: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 4 },
}));
