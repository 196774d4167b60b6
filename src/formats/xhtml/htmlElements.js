import { mapInBatches } from '../../diagram/runSteps';
import { DOCUMENT_COLORS } from '../documentColors';
import {
  buildFontStyle,
  TEXT_FONT_STACK,
  TITLE_FONT_STACK,
} from '../embedFonts';
import { mapInSteps } from '../steps';
import { createXmlElement } from '../xml/serializeXml';

// The fonts that BASE_STYLE gives to elements, for buildFontStyle.
const ELEMENT_FONTS = {
  h1: 'title',
  h2: 'title',
  h3: 'bold',
  strong: 'bold',
  th: 'bold',
};

// Style sheets avoid "&", "<" and ">": the serializer escapes them, and HTML does not unescape a <style>.
const BASE_STYLE = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { color: ${DOCUMENT_COLORS.textDefault}; font-family: ${TEXT_FONT_STACK}; line-height: 1.4; overflow-wrap: break-word; text-rendering: geometricPrecision; }
h1, h2 { color: ${DOCUMENT_COLORS.headingText}; font-family: ${TITLE_FONT_STACK}; font-weight: 600; line-height: 1.25; }
h3, strong, th { font-weight: 700; }
a { color: inherit; text-decoration: none; }
ul, ol { list-style: none; }
p, li { white-space: pre-line; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 0.6em 0.8em; text-align: start; vertical-align: top; }
th { background: ${DOCUMENT_COLORS.controlTint}; color: ${DOCUMENT_COLORS.headingText}; }
td { border-bottom: 1px solid ${DOCUMENT_COLORS.dividerStroke}; }
tr { page-break-inside: avoid; }
.muted { color: ${DOCUMENT_COLORS.textMuted}; }
`;

/** `children` may hold nested arrays. An element is never empty, since HTML reads <td/> as a start tag. */
export function createHtmlElement(name, attributes, ...children) {
  const content = children.flat().filter(Boolean);
  const element = createXmlElement(
    name,
    attributes,
    content.length > 0 ? content : [' '],
  );
  element.font = ELEMENT_FONTS[name];
  return element;
}

/** Returns an element that holds the user's `text` in its own writing direction, or null without text. */
export function createTextElement(name, text, className = null) {
  return text
    ? createHtmlElement(name, { class: className, dir: 'auto' }, text)
    : null;
}

/** Returns a list of "name: value" lines for `entries`, or null when there are none. `name` may be empty. */
export function createEntryList(entries) {
  const items = entries.map(({ name, value }) => {
    const separator = value.includes('\n') ? ':\n' : ': ';
    return createHtmlElement(
      'li',
      { dir: 'auto' },
      name && createHtmlElement('span', { class: 'muted' }, name + separator),
      value,
    );
  });
  return items.length > 0 ? createHtmlElement('ul', {}, items) : null;
}

/** `columns` is [{ heading, buildCell(row) }]. A column whose cells are all null is left out. */
export function* createTable(rows, columns) {
  const cellLists = yield* mapInSteps(columns, ({ buildCell }) =>
    mapInBatches(rows, buildCell),
  );
  const filledColumns = columns
    .map(({ heading }, index) => ({ heading, cells: cellLists[index] }))
    .filter(({ cells }) => cells.some(Boolean));
  const headings = filledColumns.map(({ heading }) =>
    createHtmlElement('th', { scope: 'col' }, heading),
  );
  const bodyRows = yield* mapInBatches(rows, (row, index) =>
    createHtmlElement(
      'tr',
      {},
      filledColumns.map(({ cells }) =>
        createHtmlElement('td', {}, cells[index]),
      ),
    ),
  );
  return createHtmlElement(
    'table',
    {},
    createHtmlElement('thead', {}, createHtmlElement('tr', {}, headings)),
    createHtmlElement('tbody', {}, bodyRows),
  );
}

/** Returns a self-contained <html> element that is valid as HTML and as XHTML. */
export function createHtmlRoot({ title, language, style, content }) {
  const body = createHtmlElement('body', {}, content);
  const head = createHtmlElement(
    'head',
    {},
    createXmlElement('meta', { charset: 'UTF-8' }),
    createXmlElement('meta', {
      name: 'viewport',
      content: 'width=device-width, initial-scale=1',
    }),
    createHtmlElement('title', {}, title),
    createHtmlElement('style', {}, BASE_STYLE + style + buildFontStyle(body)),
  );
  return createHtmlElement(
    'html',
    { xmlns: 'http://www.w3.org/1999/xhtml', lang: language },
    head,
    body,
  );
}
