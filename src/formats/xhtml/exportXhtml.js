import { describeModel } from '../describeModel';
import { formatLongDate } from '../formatValues';
import { serializeXml } from '../xml/serializeXml';
import {
  createEntryList,
  createHtmlElement,
  createHtmlRoot,
  createTable,
  createTextElement,
} from './htmlElements';

const PROLOG = '<?xml version="1.0" encoding="UTF-8"?>\n<!DOCTYPE html>\n';
const STYLE = `
body { background: #F8F9FB; font-size: 14px; }
header { padding: 32px 4%; border-bottom: 4px solid #D4AF37; background: #143F45; color: #BFD3D6; }
h1 { margin-bottom: 6px; color: #FFFFFF; font-size: 26px; }
main { padding: 0 4% 48px; }
nav { padding-top: 24px; }
nav a { display: inline-block; margin: 0 8px 8px 0; padding: 6px 14px; border: 1px solid #D5DAE0; border-radius: 18px; background: #FFFFFF; }
h2 { margin-top: 36px; font-size: 20px; }
h3 { margin-top: 20px; color: #143F45; font-size: 15px; }
.card { margin-top: 12px; overflow-x: auto; border: 1px solid #E5E7EB; border-radius: 12px; background: #FFFFFF; }
td { min-width: 8em; max-width: 28em; }
tr:last-child td { border-bottom: 0; }
@media print {
  body { background: none; font-size: 9pt; }
  nav { display: none; }
  td { min-width: 0; }
  h2, h3 { page-break-after: avoid; }
}
`;

function createTextColumn(heading, key, elementName = 'p') {
  return {
    heading,
    buildCell: row => createTextElement(elementName, row[key]),
  };
}

function createListColumn(heading, key) {
  return { heading, buildCell: row => createEntryList(row[key]) };
}

function buildCard(rows, columns) {
  return createHtmlElement(
    'div',
    { class: 'card' },
    createTable(rows, columns),
  );
}

function buildObjectTable(objects, t) {
  return buildCard(objects, [
    createTextColumn(t('exports.document.type'), 'typeName'),
    createTextColumn(t('exports.document.label'), 'label', 'strong'),
    createTextColumn(t('exports.document.parent'), 'parentName'),
    createListColumn(t('exports.document.successors'), 'successors'),
    createTextColumn(t('exports.document.description'), 'description'),
    createListColumn(t('exports.document.fields'), 'fields'),
    createListColumn(t('exports.document.attributes'), 'attributes'),
  ]);
}

function buildEdgeTable(edges, t) {
  return [
    createTextElement('h3', t('exports.document.connections')),
    buildCard(edges, [
      createTextColumn(t('exports.document.type'), 'typeName'),
      createTextColumn(t('exports.document.source'), 'sourceName'),
      createTextColumn(t('exports.document.target'), 'targetName'),
      createTextColumn(t('exports.document.label'), 'label'),
      createTextColumn(t('exports.document.description'), 'description'),
      createListColumn(t('exports.document.fields'), 'fields'),
    ]),
  ];
}

function buildSection({ name, notationName, objects, edges }, id, t) {
  const objectCount = t('exports.objectCount', { count: objects.length });
  return createHtmlElement(
    'section',
    { id },
    createTextElement('h2', name),
    createTextElement('p', `${notationName} · ${objectCount}`, 'muted'),
    objects.length > 0 && buildObjectTable(objects, t),
    edges.length > 0 && buildEdgeTable(edges, t),
  );
}

/**
 * Returns an XHTML document that lists every object and connection of `bundle`, or of one diagram.
 * `options` is { languageOrder, locale, t, date, diagramId }.
 */
export function exportXhtml(bundle, options) {
  const { languageOrder, locale, t, date, diagramId } = options;
  const descriptions = bundle.models
    .filter(({ diagram }) => !diagramId || diagram.id === diagramId)
    .map(model => describeModel(model, bundle, options));
  const getSectionId = index => `diagram-${index + 1}`;
  const links = descriptions.map(({ name }, index) =>
    createHtmlElement('a', { href: `#${getSectionId(index)}` }, name),
  );
  const header = createHtmlElement(
    'header',
    {},
    createTextElement('h1', bundle.project.name),
    createTextElement(
      'p',
      `${t('exports.document.objectList')} · ${formatLongDate(date, locale)}`,
    ),
  );
  const main = createHtmlElement(
    'main',
    {},
    links.length > 1 && createHtmlElement('nav', {}, links),
    descriptions.map((description, index) =>
      buildSection(description, getSectionId(index), t),
    ),
  );
  const root = createHtmlRoot({
    title: diagramId ? descriptions[0].name : bundle.project.name,
    language: languageOrder[0],
    style: STYLE,
    content: [header, main],
  });
  return `${PROLOG}${serializeXml(root)}\n`;
}
