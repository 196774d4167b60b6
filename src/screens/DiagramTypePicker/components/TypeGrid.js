import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../../components/cards/Card';
import { NotationPicture } from '../../../components/cards/NotationPicture';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { PAGE_MARGIN, RADII } from '../../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../../constants/fonts';
import { createThemedStyles } from '../../../context/ThemeContext';
import { groupItems } from '../../../diagram/collections';
import {
  NOTATION_GROUPS,
  NOTATIONS,
} from '../../../diagram/notations/registry';
import { useWindowClass } from '../../../hooks/useWindowClass';

const CARD_GAP = 8;
const SECTION_GAP = 24;
const MAX_GRID_WIDTH = 1100;
const NARROW_CARD_WIDTH = 108;
const LARGE_FONT_SCALE = 1.15;

// Groups of a single type have no title of their own, and share the last section.
const GROUP_TITLE_KEYS = {
  bpmn: 'project.groups.bpmn',
  flowChart: 'project.groups.flowChart',
  uml: 'project.groups.uml',
  epc: 'project.groups.epc',
};
const SECTIONS = groupItems(
  NOTATION_GROUPS.flatMap(group =>
    NOTATIONS.filter(notation => notation.group === group),
  ),
  ({ group }) => GROUP_TITLE_KEYS[group] ?? 'project.groups.more',
);

function TypeCard({ notation, width, isSelected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={t(notation.nameKey)}
      aria-checked={isSelected}
      accessibilityHint={t(notation.purposeKey)}
      onPress={() => onSelect(notation)}
      style={{ width }}
    >
      <Card style={styles.card}>
        <View style={[styles.picture, { height: Math.round(width * 0.62) }]}>
          <NotationPicture diagramType={notation.type} />
        </View>
        <View style={styles.caption}>
          <Text
            variant={width < NARROW_CARD_WIDTH ? 'captionBold' : 'labelBold'}
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          >
            {t(notation.shortNameKey)}
          </Text>
        </View>
        {isSelected && <View style={styles.selection} />}
      </Card>
    </Touchable>
  );
}

/** All diagram types by group. A wide window shows two groups side by side. */
export const TypeGrid = memo(function TypeGrid({ selectedType, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, fontScale, isWide } = useWindowClass();
  const gridWidth = Math.min(
    MAX_GRID_WIDTH,
    width - insets.left - insets.right - 2 * PAGE_MARGIN,
  );
  const sectionWidth = isWide ? (gridWidth - SECTION_GAP) / 2 : gridWidth;
  const columnCount = fontScale > LARGE_FONT_SCALE ? 2 : 3;
  const cardWidth = Math.floor(
    (sectionWidth + CARD_GAP - 1) / columnCount - CARD_GAP,
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View
        role="radiogroup"
        aria-label={t('project.diagramType')}
        style={[styles.grid, { width: gridWidth }]}
      >
        {[...SECTIONS].map(([titleKey, notations]) => (
          <View
            key={titleKey}
            style={[styles.section, { minWidth: sectionWidth - 1 }]}
          >
            <SectionHeading title={t(titleKey)} style={styles.heading} />
            <View style={styles.cards}>
              {notations.map(notation => (
                <TypeCard
                  key={notation.type}
                  notation={notation}
                  width={cardWidth}
                  isSelected={notation.type === selectedType}
                  onSelect={onSelect}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </ScrollView>
  );
});

const useStyles = createThemedStyles(colors => ({
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SECTION_GAP,
    paddingBottom: 20,
  },
  section: { maxWidth: '100%' },
  heading: { paddingTop: 16 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  card: { flexGrow: 1 },
  picture: { padding: 4, backgroundColor: colors.previewBackground },
  caption: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 7,
  },
  selection: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.controlFill,
    borderRadius: RADII.card,
  },
}));
