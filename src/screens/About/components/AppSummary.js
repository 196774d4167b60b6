import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '../../../components/cards/RowCard';
import { BrandMark } from '../../../components/common/BrandMark';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { FORM_COLUMN_STYLE, RADII } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../context/ThemeContext';

export function AppSummary({ version }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={styles.identity}>
        <View style={styles.appIcon}>
          <BrandMark size={52} />
        </View>
        <Text variant="largeTitle">{t('common.appName')}</Text>
        <Text variant="secondary" color="textMuted">
          {t('settings.about.version', { version })}
        </Text>
      </View>
      <RowCard>
        <ListRow
          icon="lock"
          title={t('settings.about.privacyTitle')}
          subtitle={t('settings.about.privacyMessage')}
        />
        <ListRow
          icon="translate"
          title={t('settings.about.translationsTitle')}
          subtitle={t('settings.about.translationsMessage')}
        />
      </RowCard>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: FORM_COLUMN_STYLE,
  identity: { alignItems: 'center', gap: 2, paddingVertical: 24 },
  appIcon: {
    marginBottom: 10,
    padding: 14,
    borderRadius: RADII.sheet,
    backgroundColor: colors.toolbarBackground,
  },
}));
