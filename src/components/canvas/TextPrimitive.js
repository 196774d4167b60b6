import { Platform } from 'react-native';
import { Text, TSpan } from 'react-native-svg';
import { ANCHOR_POSITIONS } from '../../diagram/shapes/primitives';
import { DIAGRAM_FONTS } from '../../diagram/text/fonts';
import { FONT_FACES } from '../../formats/embedFonts';

// Scripts whose glyphs depend on their neighbors: Hebrew and Arabic to Myanmar, and Khmer.
const SHAPED_SCRIPT_PATTERN = /[\u0590-\u109f\u1780-\u17ff]/;
// Wider than any line, so that the platform does not wrap it again.
const PARAGRAPH_WIDTH = 4096;
// Without it, a right-to-left paragraph would swap its start and end.
const LEFT_TO_RIGHT_MARK = '\u200e';

/** iOS replaces the named font with the face of its family that has `fontWeight` and `fontStyle`. */
function getFontProps(font) {
  const { weight, style } = FONT_FACES[font];
  return {
    fontFamily: DIAGRAM_FONTS[font],
    ...(Platform.OS === 'ios' && {
      fontWeight: String(weight),
      fontStyle: style,
    }),
  };
}

/** Android draws each character on its own, unless `inlineSize` makes the text a paragraph. */
function getContentProps({ text, x, anchor }) {
  if (Platform.OS !== 'android' || !SHAPED_SCRIPT_PATTERN.test(text)) {
    return { x, children: text };
  }
  return {
    x: x - PARAGRAPH_WIDTH * ANCHOR_POSITIONS[anchor],
    children: (
      <TSpan inlineSize={PARAGRAPH_WIDTH}>{LEFT_TO_RIGHT_MARK + text}</TSpan>
    ),
  };
}

/** One line of diagram text. `fill` is a color. */
export function TextPrimitive({ primitive, fill }) {
  return (
    <Text
      {...getFontProps(primitive.font)}
      {...getContentProps(primitive)}
      y={primitive.y}
      fontSize={primitive.fontSize}
      textAnchor={primitive.anchor}
      fill={fill}
      transform={primitive.transform ?? undefined}
    />
  );
}
