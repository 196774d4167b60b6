import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Drawing } from '../../../components/canvas/Drawing';
import { Card } from '../../../components/cards/Card';
import { Text } from '../../../components/common/Text';
import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../../constants/fonts';
import {
  createThemedStyles,
  ThemeProvider,
} from '../../../context/ThemeContext';
import { getText } from '../../../diagram/model/localizedText';
import { ScenePicture } from '../../../features/exports/components/ScenePicture';
import { drawThumbnail } from '../../../features/thumbnails/drawThumbnail';
import { useThumbnail } from '../../../features/thumbnails/useThumbnail';
import { useWindowClass } from '../../../hooks/useWindowClass';

// Beyond this, labels are too small to see and their native views slow the screen.
const MAX_DETAILED_ITEM_COUNT = 200;
const TILES_PER_ROW = 3;
const TABLET_ROW_COUNT = 3;

function DiagramPreview({ scene, error }) {
  const { t } = useTranslation();
  const overview = useMemo(
    () => scene?.items.length > MAX_DETAILED_ITEM_COUNT && drawThumbnail(scene),
    [scene],
  );
  if (error) {
    return (
      <Text color="textMuted" align="center">
        {t('exports.previewFailed')}
      </Text>
    );
  }
  if (!scene) {
    return <ActivityIndicator color={COLORS.light.controlFill} />;
  }
  return overview ? (
    <Drawing drawing={overview} />
  ) : (
    <ScenePicture scene={scene} width="100%" height="100%" />
  );
}

function DiagramTile({ diagram, languageOrder }) {
  const styles = useStyles();
  const drawing = useThumbnail(diagram);
  return (
    <View style={styles.tile}>
      <View style={styles.thumbnail}>
        <View style={styles.picture}>
          {drawing && <Drawing drawing={drawing} />}
        </View>
      </View>
      <Text
        variant="caption"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {getText(diagram.name, languageOrder)}
      </Text>
    </View>
  );
}

function ProjectPreview({ models, languageOrder }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useWindowClass();
  const rowCount = Math.min(
    Math.ceil(models.length / TILES_PER_ROW),
    isTablet ? TABLET_ROW_COUNT : 1,
  );
  const rows = Array.from({ length: rowCount }, (_, index) =>
    models.slice(index * TILES_PER_ROW, (index + 1) * TILES_PER_ROW),
  );
  return (
    <View style={styles.grid}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(({ diagram }) => (
            <DiagramTile
              key={diagram.id}
              diagram={diagram}
              languageOrder={languageOrder}
            />
          ))}
        </View>
      ))}
      <Text
        variant="secondary"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {t('exports.diagramCount', { count: models.length })}
      </Text>
    </View>
  );
}

/** Shows a project's diagrams, or the `scene` of one diagram on white, as it will be exported. */
export function ExportPreview({ request, scene, error, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scope, title, models, languageOrder } = request;
  const cardProps = {
    accessible: true,
    role: 'img',
    'aria-label': t('exports.preview', { name: title }),
    style,
  };
  return scope === 'project' ? (
    <Card {...cardProps}>
      <ProjectPreview models={models} languageOrder={languageOrder} />
    </Card>
  ) : (
    <ThemeProvider appearance="light">
      <Card {...cardProps}>
        <View style={styles.picture}>
          <DiagramPreview scene={scene} error={error} />
        </View>
      </Card>
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(colors => ({
  picture: { position: 'absolute', inset: 6, justifyContent: 'center' },
  grid: { flex: 1, gap: 8, padding: 12, paddingBottom: 8 },
  row: { flex: 1, flexDirection: 'row', gap: 8 },
  tile: { flex: 1, gap: 4 },
  thumbnail: {
    flex: 1,
    borderRadius: RADII.input,
    backgroundColor: colors.previewBackground,
  },
}));
