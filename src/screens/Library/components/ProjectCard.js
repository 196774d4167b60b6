import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { DiagramThumbnail } from '../../../components/cards/DiagramThumbnail';
import { Badge } from '../../../components/common/Badge';
import { FittedText } from '../../../components/common/FittedText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { RADII } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../context/ThemeContext';
import { joinDetails } from '../../../diagram/text/joinDetails';
import { listLanguageLabels } from '../../../features/library/listLanguageLabels';
import { useWindowClass } from '../../../hooks/useWindowClass';

/** `folderPath` is given for a filter result. `isCompact` narrows the thumbnail. */
export function ProjectCard({
  project,
  diagrams,
  folderPath,
  dateText,
  isCompact,
  handlers: { onOpenProject, onShowMenu },
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useWindowClass();
  const { id, name } = project;
  const details = joinDetails([
    t('library.diagramCount', { count: diagrams.length }),
    dateText,
  ]);
  const anchorRef = useRef(null);
  const showMenu = () => onShowMenu({ table: 'projects', id }, name, anchorRef);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={name}
        accessibilityHint={joinDetails([details, folderPath])}
        onPress={() => onOpenProject(id)}
        onLongPress={showMenu}
        style={styles.target}
      >
        <View
          style={[
            styles.thumbnail,
            isTablet && styles.tabletThumbnail,
            isCompact && styles.compactThumbnail,
          ]}
        >
          {diagrams.length > 0 ? (
            <DiagramThumbnail diagram={diagrams[0]} />
          ) : (
            <Icon name="account-tree" size={28} style={styles.emptyIcon} />
          )}
        </View>
        <View style={styles.texts}>
          <FittedText variant="bodyBold" numberOfLines={2}>
            {name}
          </FittedText>
          <Text variant="secondary" color="textMuted">
            {details}
          </Text>
          {folderPath ? (
            <View style={styles.location}>
              <Icon name="folder" size={14} color="selectionStroke" />
              <Text
                variant="secondary"
                color="textMuted"
                numberOfLines={1}
                style={styles.texts}
              >
                {folderPath}
              </Text>
            </View>
          ) : null}
          <View style={styles.badges}>
            {listLanguageLabels(project.languages).map(label => (
              <Badge key={label} label={label} />
            ))}
          </View>
        </View>
      </Touchable>
      <IconButton
        ref={anchorRef}
        icon="more-vert"
        label={t('library.actionsFor', { name })}
        onPress={showMenu}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
    paddingVertical: 12,
  },
  thumbnail: {
    width: 92,
    height: 68,
    justifyContent: 'center',
    padding: 5,
    borderRadius: RADII.input,
    backgroundColor: colors.previewBackground,
  },
  tabletThumbnail: { width: 140, height: 100 },
  compactThumbnail: { width: 68 },
  emptyIcon: { alignSelf: 'center', opacity: 0.4 },
  texts: { flex: 1 },
  location: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingTop: 6 },
}));
