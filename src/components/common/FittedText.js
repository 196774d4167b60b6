import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/fonts';
import { measureText } from '../../diagram/text/measureText';
import { useWindowClass } from '../../hooks/useWindowClass';
import { Text } from './Text';

const MIN_FONT_SCALE = 0.8;
// measureText has no metrics of the title font, which is at most this much wider than the bold one.
const TITLE_WIDTH_RATIO = 1.15;
// Lines break at spaces, after hyphens, and between CJK characters.
const WORD_PATTERN = /[^\s\u2E80-\uFFFF-]+-?/g;

/** Returns the parts of `children` that must stay on one line. Nested elements are not measured. */
function listUnbreakableTexts(children, isSingleLine) {
  if (typeof children !== 'string') {
    return [];
  }
  return isSingleLine ? [children] : (children.match(WORD_PATTERN) ?? []);
}

export function isSingleWord(text) {
  return listUnbreakableTexts(text, false)[0] === text;
}

/** Returns an upper bound of the width of the widest of `texts`. */
export function measureWidestText(texts, { fontFamily, fontSize }) {
  const widths = texts.map(text =>
    measureText(text, { font: 'bold', fontSize }),
  );
  const widthRatio = fontFamily === FONTS.title ? TITLE_WIDTH_RATIO : 1;
  return Math.max(1, ...widths) * widthRatio;
}

/**
 * A Text that shrinks its font rather than break a word or truncate its single line. Its width must
 * come from its parent, not from its content.
 */
export function FittedText({
  variant = 'body',
  maxFontSizeMultiplier = MAX_FONT_SCALE.content,
  style,
  children,
  ...props
}) {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowClass().fontScale, maxFontSizeMultiplier);
  const font = StyleSheet.flatten([TEXT_STYLES[variant], style]);
  const isSingleLine = props.numberOfLines === 1;
  const texts = listUnbreakableTexts(children, isSingleLine);
  const fittingScale = width / measureWidestText(texts, font);
  // A broken word is worse than small text; an ellipsis is not.
  const minScale = MIN_FONT_SCALE * (isSingleLine ? fontScale : 1);
  const ratio = Math.min(1, Math.max(minScale, fittingScale) / fontScale);
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      onLayout={({ nativeEvent }) =>
        setWidth(Math.floor(nativeEvent.layout.width))
      }
      style={[
        styles.text,
        style,
        {
          fontSize: Math.floor(font.fontSize * ratio),
          lineHeight: Math.round(font.lineHeight * ratio),
        },
      ]}
      {...props}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { minWidth: 0 } });
