import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONTS, MAX_FONT_SCALE } from '../../constants/fonts';
import { useWindowClass } from '../../hooks/useWindowClass';
import { FittedText, isSingleWord, measureWidestText } from './FittedText';

// The smallest size to which FittedText shrinks a title.
const SMALL_FONT = { fontFamily: FONTS.title, fontSize: 14, lineHeight: 17 };

/** Returns the width, at font scale 1, at which two lines hold `title` without breaking a word. */
export function measureWrappedTitle(title) {
  const words = title.split(' ');
  const widths = words.map((_, index) =>
    measureWidestText(
      [words.slice(0, index).join(' '), words.slice(index).join(' ')],
      SMALL_FONT,
    ),
  );
  return Math.min(...widths);
}

/** A title that shrinks to fit one line, and takes two where that is not enough. */
export function HeaderTitle({ title = '', ...props }) {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowClass().fontScale, MAX_FONT_SCALE.bar);
  const isWrapped =
    !isSingleWord(title) &&
    measureWidestText([title], SMALL_FONT) * fontScale > width;
  return (
    <View
      testID="header-title"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <FittedText
        role="heading"
        color="headerForeground"
        numberOfLines={isWrapped ? 2 : 1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={isWrapped && styles.wrapped}
        {...props}
      >
        {title}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({ wrapped: SMALL_FONT });
