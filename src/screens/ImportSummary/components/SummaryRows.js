import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiagramThumbnail } from '../../../components/cards/DiagramThumbnail';
import { Icon } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RADII } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../context/ThemeContext';
import { getText } from '../../../diagram/model/localizedText';
import { joinDetails } from '../../../diagram/text/joinDetails';
import { useLanguageOrder } from '../../../features/languages/useLanguageOrder';
import { formatCounts } from '../../../features/library/formatCounts';

export function DiagramRow({ diagram, counts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const name = getText(diagram.name, useLanguageOrder(diagram.projectId));
  const details = formatCounts(t, counts);
  const openDiagram = () =>
    navigation.navigate('Editor', { diagramId: diagram.id });
  return (
    <ListRow
      aria-label={name}
      accessibilityHint={details}
      leading={
        <View style={styles.thumbnail}>
          <DiagramThumbnail diagram={diagram} />
        </View>
      }
      title={name}
      subtitle={details}
      hasChevron
      onPress={openDiagram}
    />
  );
}

export function ProjectRow({ project, diagramCount, folderPath }) {
  const { t } = useTranslation();
  return (
    <ListRow
      accessible
      leading={<IconTile icon="account-tree" />}
      title={project.name}
      subtitle={joinDetails([
        t('library.diagramCount', { count: diagramCount }),
        folderPath,
      ])}
    />
  );
}

export function SkippedRow({ name, elementType, reasonKey }) {
  const { t } = useTranslation();
  return (
    <ListRow
      accessible
      leading={<Icon name="warning-amber" color="accentText" />}
      title={name || t('imports.unnamed')}
      subtitle={joinDetails([elementType, t(reasonKey)])}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    width: 76,
    height: 56,
    padding: 4,
    borderRadius: RADII.input,
    backgroundColor: colors.previewBackground,
  },
}));
