const TAB_WIDTH = 4;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// Joiners are absent, because emoji and several scripts need them.
const INVISIBLE_PATTERN = /(?!\t)[\p{Cc}\u00ad\u200b\u2060\ufeff\ufffc]/gu;
const LEADING_DIRECTION_MARK_PATTERN = /^[\u200e\u200f]+/;
const QUOTE_PATTERN = /^>( ?>)* ?/;
// "> 100 EUR" and ">= 5", but not "> 1. Check".
const COMPARISON_PATTERN = /^>(=| ?[$€£]?\d(?![\d.]*[.)](\s|$)))/;
const SEPARATOR_PATTERN = /^([-*_=—–`~] ?){3,}$/;

function cleanText(text) {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(LEADING_DIRECTION_MARK_PATTERN, '')
    .replace(/[^\S\t]/g, ' ');
}

function measureIndent(text) {
  return [...text.match(/^\s*/)[0]].reduce(
    (column, character) =>
      column + (character === '\t' ? TAB_WIDTH - (column % TAB_WIDTH) : 1),
    0,
  );
}

/** Returns [{ lineNumber, indent, content }] without mail quote marks, blank lines and separator lines. */
export function readLines(text) {
  const lines = text.split(LINE_BREAK_PATTERN).map(cleanText);
  const isQuoted = lines.some(
    line => QUOTE_PATTERN.test(line) && !COMPARISON_PATTERN.test(line),
  );
  return lines
    .map(line => (isQuoted ? line.replace(QUOTE_PATTERN, '') : line))
    .map((line, index) => ({
      lineNumber: index + 1,
      indent: measureIndent(line),
      content: line.trim(),
    }))
    .filter(({ content }) => content && !SEPARATOR_PATTERN.test(content));
}
