import { measureText } from './measureText';

const LINE_HEIGHT_RATIO = 1.28;
// A word up to this many times `maxWidth` widens its block; a longer one is split.
const MAX_WORD_OVERFLOW = 1.8;

const CJK = '\\u2e80-\\u9fff\\uf900-\\ufaff\\uff00-\\uffef';
// A line may break after a token: one CJK character with its closing punctuation,
// or a word up to a hyphen or slash. The token includes the space that follows it.
const TOKEN_PATTERN = new RegExp(
  `(?:[${CJK}][、。，！？：；）」』ー]*|[-/]*[^ ${CJK}/-]+[-/]*|[-/]+) ?`,
  'gu',
);
// A flag, or a character with its marks, modifiers and joined characters.
const GRAPHEME_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;

function listTokens(paragraph, style, maxWidth) {
  return (paragraph.match(TOKEN_PATTERN) ?? []).flatMap(token =>
    measureText(token, style) > maxWidth * MAX_WORD_OVERFLOW
      ? token.match(GRAPHEME_PATTERN)
      : token,
  );
}

function wrapParagraph(paragraph, style, maxWidth) {
  if (measureText(paragraph, style) <= maxWidth) {
    return [paragraph];
  }
  const lines = [];
  let line = '';
  let lineWidth = 0;
  for (const token of listTokens(paragraph, style, maxWidth)) {
    const visibleWidth = measureText(token.trimEnd(), style);
    if (line && visibleWidth > 0 && lineWidth + visibleWidth > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += token;
    lineWidth += measureText(token, style);
  }
  return [...lines, line.trimEnd()];
}

/**
 * Breaks `text` into a text block: { lines, width, height, lineHeight, font, fontSize }.
 * `width` exceeds `maxWidth` when that keeps a long word whole. Blank text has no lines.
 */
export function wrapText(text, { maxWidth, font = 'semiBold', fontSize = 14 }) {
  const style = { font, fontSize };
  const trimmedText = text.trim();
  const paragraphs = trimmedText
    ? trimmedText.split(/\r\n|[\n\r\u2028\u2029]/)
    : [];
  const lines = paragraphs.flatMap(paragraph =>
    wrapParagraph(
      paragraph.replace(/[^\S\u00a0]+/g, ' ').trim(),
      style,
      maxWidth,
    ),
  );
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const width = lines.reduce(
    (widest, line) => Math.max(widest, measureText(line, style)),
    0,
  );
  return {
    lines,
    width: Math.ceil(width),
    height: lines.length * lineHeight,
    lineHeight,
    font,
    fontSize,
  };
}

/**
 * Wraps a label, which is { text, isFallback }. Fallback text is italic, and `maxWidth`
 * grows for long text so that the block stays about twice as wide as it is high.
 */
export function wrapLabel(
  { text, isFallback },
  { maxWidth, font, fontSize = 14 },
) {
  const balancedWidth = fontSize * Math.sqrt(text.length * LINE_HEIGHT_RATIO);
  return wrapText(text, {
    maxWidth: Math.max(maxWidth, balancedWidth),
    font: isFallback ? 'italic' : font,
    fontSize,
  });
}
