import { ScrollView, StyleSheet } from 'react-native';
import { FittedText } from '../../components/common/FittedText';
import { Text } from '../../components/common/Text';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowClass } from '../../hooks/useWindowClass';

/** Shows and announces the result of describeWalk. A long description scrolls. */
export function WalkCaption({ caption, style }) {
  const { context, title, isTitleFallback, description } = caption;
  const sizes = useWindowClass().isTablet ? tabletSizes : phoneSizes;
  useAnnouncement(
    [title, context, description?.text].filter(Boolean).join('. '),
  );
  return (
    <ScrollView
      testID="walk-caption"
      indicatorStyle="white"
      style={style}
      contentContainerStyle={sizes.content}
    >
      <Text
        variant="labelBold"
        color="accentBright"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={sizes.context}
      >
        {context}
      </Text>
      <FittedText
        role="heading"
        variant="largeTitle"
        color="headerForeground"
        isItalic={isTitleFallback}
        style={sizes.title}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {title}
      </FittedText>
      {description?.text ? (
        <Text
          color="headerForeground"
          isItalic={description.isFallback}
          style={sizes.description}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {description.text}
        </Text>
      ) : null}
    </ScrollView>
  );
}

const phoneSizes = StyleSheet.create({ content: { gap: 2 } });

const tabletSizes = StyleSheet.create({
  // The height of a one-line description is reserved, so that most steps do not resize the canvas.
  content: { minHeight: 112, gap: 4 },
  context: { fontSize: 20, lineHeight: 26 },
  title: { fontSize: 36, lineHeight: 44 },
  description: { fontSize: 25, lineHeight: 34 },
});
