import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotationPicture } from '../../../components/cards/NotationPicture';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { RADII } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useWindowClass } from '../../../hooks/useWindowClass';

// In a lower window the picture would push the buttons out of view.
const MIN_HEIGHT_WITH_PICTURE = 640;

export function EmptyDiagram({ editor, captureAction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height, isNarrowForText } = useWindowClass();
  const { model, notation } = editor;
  const name = t(notation.getFirstItem(model).nameKey);
  return (
    <View style={[styles.cover, isNarrowForText && styles.belowLanguagePill]}>
      <EmptyState
        picture={
          height >= MIN_HEIGHT_WITH_PICTURE && (
            <View style={styles.picture}>
              <NotationPicture diagramType={notation.type} />
            </View>
          )
        }
        title={t('editor.empty.title')}
        message={t('editor.empty.message')}
      >
        <Button
          icon="add"
          label={t('editor.empty.begin', { name })}
          onPress={() => editor.addNextObject(null)}
        />
        {captureAction && <Button variant="outlined" {...captureAction} />}
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.pageBackground,
  },
  belowLanguagePill: { paddingTop: 44 },
  picture: {
    width: 212,
    height: 146,
    padding: 16,
    borderRadius: RADII.sheet,
    backgroundColor: colors.controlTint,
  },
}));
