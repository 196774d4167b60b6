import { runStepsAtOnce } from '../../diagram/runSteps';
import { joinDetails } from '../../diagram/text/joinDetails';
import { describeModel } from '../describeModel';
import { DOCUMENT_COLORS } from '../documentColors';
import { formatLongDate } from '../formatValues';
import { mapInSteps } from '../steps';
import { serializeXmlInSteps } from '../xml/serializeXml';
import {
  createEntryList,
  createHtmlElement,
  createHtmlRoot,
  createTable,
  createTextElement,
} from './htmlElements';

const PROLOG = '<?xml version="1.0" encoding="UTF-8"?>\n<!DOCTYPE html>\n';
const STYLE = `
body { background: ${DOCUMENT_COLORS.pageBackground}; font-size: 14px; }
header { padding: 32px 4%; border-bottom: 4px solid ${DOCUMENT_COLORS.accent}; background: ${DOCUMENT_COLORS.headerBackground}; color: ${DOCUMENT_COLORS.headerMuted}; }
h1 { margin-bottom: 6px; color: ${DOCUMENT_COLORS.headerForeground}; font-size: 26px; }
main { padding: 0 4% 48px; }
nav { padding-top: 24px; }
nav a { display: inline-block; margin: 0 8px 8px 0; padding: 6px 14px; border: 1px solid ${DOCUMENT_COLORS.inputStroke}; border-radius: 18px; background: ${DOCUMENT_COLORS.surfaceBackground}; }
h2 { margin-top: 36px; font-size: 20px; }
h3 { margin-top: 20px; color: ${DOCUMENT_COLORS.headingText}; font-size: 15px; }
.card { margin-top: 12px; overflow-x: auto; border: 1px solid ${DOCUMENT_COLORS.dividerStroke}; border-radius: 12px; background: ${DOCUMENT_COLORS.surfaceBackground}; }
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

function* buildCard(rows, columns) {
  return createHtmlElement(
    'div',
    { class: 'card' },
    yield* createTable(rows, columns),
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

function* buildEdgeTable(edges, t) {
  return [
    createTextElement('h3', t('exports.document.connections')),
    yield* buildCard(edges, [
      createTextColumn(t('exports.document.type'), 'typeName'),
      createTextColumn(t('exports.document.source'), 'sourceName'),
      createTextColumn(t('exports.document.target'), 'targetName'),
      createTextColumn(t('exports.document.label'), 'label'),
      createTextColumn(t('exports.document.description'), 'description'),
      createListColumn(t('exports.document.fields'), 'fields'),
    ]),
  ];
}

function* buildSection({ name, notationName, objects, edges }, id, t) {
  const objectCount = t('exports.objectCount', { count: objects.length });
  return createHtmlElement(
    'section',
    { id },
    createTextElement('h2', name),
    createTextElement('p', joinDetails([notationName, objectCount]), 'muted'),
    objects.length > 0 && (yield* buildObjectTable(objects, t)),
    edges.length > 0 && (yield* buildEdgeTable(edges, t)),
  );
}

/**
 * Returns an XHTML document that lists every object and connection of `bundle`, or of one diagram.
 * `options` is { languageOrder, locale, t, date, diagramId }.
 */
export function* exportXhtmlInSteps(bundle, options) {
  const { languageOrder, locale, t, date, diagramId } = options;
  const descriptions = yield* mapInSteps(
    bundle.models.filter(
      ({ diagram }) => !diagramId || diagram.id === diagramId,
    ),
    model => describeModel(model, bundle, options),
  );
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
      joinDetails([
        t('exports.document.objectList'),
        formatLongDate(date, locale),
      ]),
    ),
  );
  const main = createHtmlElement(
    'main',
    {},
    links.length > 1 && createHtmlElement('nav', {}, links),
    yield* mapInSteps(descriptions, (description, index) =>
      buildSection(description, getSectionId(index), t),
    ),
  );
  const root = createHtmlRoot({
    title: diagramId ? descriptions[0].name : bundle.project.name,
    language: languageOrder[0],
    style: STYLE,
    content: [header, main],
  });
  return `${PROLOG}${yield* serializeXmlInSteps(root)}\n`;
}

export function exportXhtml(bundle, options) {
  return runStepsAtOnce(exportXhtmlInSteps(bundle, options));
}
