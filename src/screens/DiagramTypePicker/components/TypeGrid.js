import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { PAGE_MARGIN } from '../../../constants/dimensions';
import { groupItems } from '../../../diagram/collections';
import {
  NOTATION_GROUPS,
  NOTATIONS,
} from '../../../diagram/notations/registry';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { TypeCard } from './TypeCard';

const CARD_GAP = 8;
const SECTION_GAP = 24;
const MAX_GRID_WIDTH = 1100;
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

/** All diagram types by group. A wide landscape window shows two groups side by side. */
export const TypeGrid = memo(function TypeGrid({ selectedType, onSelect }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, fontScale, isWide, isLandscape } = useWindowClass();
  const hasPairedSections = isWide && isLandscape;
  const gridWidth = Math.min(
    MAX_GRID_WIDTH,
    width - insets.left - insets.right - 2 * PAGE_MARGIN,
  );
  const sectionWidth = hasPairedSections
    ? (gridWidth - SECTION_GAP) / 2
    : gridWidth;
  const maxColumnCount = isWide && !hasPairedSections ? 4 : 3;
  const columnCount = maxColumnCount - (fontScale > LARGE_FONT_SCALE ? 1 : 0);
  const cardWidth = Math.floor(
    (sectionWidth + CARD_GAP - 1) / columnCount - CARD_GAP,
  );
  const scrollRef = useRef(null);
  const scrollOffset = useRef(0);
  const sectionFramesByType = useRef({});

  /** The footer grows for templates and for the keyboard, and would cover the selected type. */
  function revealSelection({ nativeEvent: { layout } }) {
    const { y = 0, height = 0 } =
      sectionFramesByType.current[selectedType] ?? {};
    const minOffset = y + Math.min(0, height + CARD_GAP - layout.height);
    if (scrollOffset.current < minOffset) {
      scrollRef.current.scrollTo({ y: minOffset });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealSelection}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
    >
      <View
        role="radiogroup"
        aria-label={t('project.diagramType')}
        style={[styles.grid, { width: gridWidth }]}
      >
        {[...SECTIONS].map(([titleKey, notations]) => (
          <View
            key={titleKey}
            onLayout={({ nativeEvent }) =>
              notations.forEach(({ type }) => {
                sectionFramesByType.current[type] = nativeEvent.layout;
              })
            }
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

const styles = StyleSheet.create({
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
});
