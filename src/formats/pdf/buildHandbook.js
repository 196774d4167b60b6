import { joinDetails } from '../../diagram/text/joinDetails';
import { describeModel } from '../describeModel';
import { DOCUMENT_COLORS } from '../documentColors';
import { formatLongDate } from '../formatValues';
import { mapInSteps } from '../steps';
import { getPictureFrame } from '../svg/serializeSvg';
import {
  createEntryList,
  createHtmlElement,
  createTable,
  createTextElement,
} from '../xhtml/htmlElements';
import {
  choosePaper,
  createBox,
  createPicture,
  createPrintJob,
  estimateTitleHeight,
  getFitScale,
  PAGE_FILL_RATIO,
} from './printJob';

const MARGIN = 36;
const TITLE_FONT_SIZE = 20;
// The line above a chapter's title, the rule below it, and their spacing.
const HEADER_SPACING = 44;
// The diagram and the type's name already show the other field types.
const PRINTED_FIELD_TYPES = ['text', 'lines'];

const STYLE = `
@page { @bottom-right { content: counter(page); color: ${DOCUMENT_COLORS.textMuted}; font: 8pt Helvetica, Arial, sans-serif; } }
@page :first { @bottom-right { content: none; } }
body { font-size: 10pt; }
.cover { display: flex; flex-direction: column; justify-content: flex-end; padding: 48pt; border-radius: 12pt; background: ${DOCUMENT_COLORS.headerBackground}; color: ${DOCUMENT_COLORS.headerMuted}; font-size: 12pt; }
.cover svg { bottom: auto; height: 46%; }
.cover h1 { margin: 10pt 0 22pt; padding-bottom: 22pt; border-bottom: 1.5pt solid ${DOCUMENT_COLORS.accent}; color: ${DOCUMENT_COLORS.headerForeground}; font-size: 30pt; }
.cover .overline { color: ${DOCUMENT_COLORS.accentBright}; font-size: 12pt; }
.overline { display: block; color: ${DOCUMENT_COLORS.accentText}; font-size: 9.5pt; }
section { page-break-before: always; }
header { margin-bottom: 8pt; padding-bottom: 8pt; border-bottom: 1.5pt solid ${DOCUMENT_COLORS.accent}; }
h2 { font-size: ${TITLE_FONT_SIZE}pt; }
nav a { display: flex; align-items: baseline; padding: 6pt 0; border-bottom: 1px solid ${DOCUMENT_COLORS.dividerStroke}; font-size: 11pt; page-break-inside: avoid; }
nav strong { flex: none; width: 28pt; color: ${DOCUMENT_COLORS.accentText}; }
nav .name { flex: 1; min-width: 0; padding-right: 16pt; }
nav .muted { font-size: 9.5pt; }
table { margin-top: 12pt; table-layout: fixed; }
th:first-child { width: 34%; }
td p + ul { margin-top: 4pt; }
td strong { display: block; }
td strong + .muted { font-size: 9pt; }
`;

/** Three lanes and a flow that crosses them. */
function buildCoverArt() {
  const createPath = (d, stroke, fill = 'none') =>
    createHtmlElement('path', { d, stroke, fill, 'stroke-width': 2 });
  const buildTaskPath = (x, y) =>
    `M${x} ${y - 18}h52q8 0 8 8v20q0 8 -8 8h-52q-8 0 -8 -8v-20q0 -8 8 -8z`;
  const buildEventPath = (x, y) =>
    `M${x - 12} ${y}a12 12 0 1 0 24 0a12 12 0 1 0 -24 0z`;
  return createHtmlElement(
    'svg',
    { viewBox: '0 0 520 250' },
    createPath(
      [50, 115, 180, 245].map(y => `M-1000 ${y}h2520`).join(''),
      DOCUMENT_COLORS.coverFill,
    ),
    createPath(
      'M72 82H218q8 0 8 8V129M260 147h66q8 0 8 8V194M368 212H448',
      DOCUMENT_COLORS.coverEdgeStroke,
    ),
    createPath(
      buildEventPath(60, 82) +
        buildTaskPath(116, 82) +
        buildTaskPath(200, 147) +
        buildTaskPath(308, 212),
      DOCUMENT_COLORS.coverShapeStroke,
      DOCUMENT_COLORS.coverFill,
    ),
    createPath(
      buildEventPath(460, 212),
      DOCUMENT_COLORS.accent,
      DOCUMENT_COLORS.accent,
    ),
  );
}

function buildCover(projectName, diagramCount, area, { t, date, locale }) {
  const summary = joinDetails([
    formatLongDate(date, locale),
    t('exports.diagramCount', { count: diagramCount }),
  ]);
  return createBox(
    area,
    createHtmlElement(
      'div',
      { class: 'fill cover' },
      buildCoverArt(),
      createTextElement('strong', t('exports.document.handbook'), 'overline'),
      createTextElement('h1', projectName),
      createTextElement('p', summary),
    ),
  );
}

function buildContents(chapters, t) {
  const links = chapters.map(({ number, name, notationName }) =>
    createHtmlElement(
      'a',
      { href: `#chapter-${number}` },
      createTextElement('strong', String(number)),
      createTextElement('span', name, 'name'),
      createTextElement('span', notationName, 'muted'),
    ),
  );
  return createHtmlElement(
    'section',
    {},
    createHtmlElement(
      'header',
      {},
      createTextElement('h2', t('exports.document.contents')),
    ),
    createHtmlElement('nav', {}, links),
  );
}

/** Returns { title, subtitle, description, entries } for each element that has more to say than its label. */
function listDetailRows({ objects, edges }) {
  const createRow = (
    { description, fields, attributes = [] },
    title,
    subtitleParts,
  ) => ({
    title,
    subtitle: joinDetails(subtitleParts.filter(part => part !== title)),
    description,
    entries: fields
      .filter(({ type }) => PRINTED_FIELD_TYPES.includes(type))
      .concat(attributes),
  });
  return [
    ...objects.map(object =>
      createRow(object, object.label || object.typeName, [
        object.typeName,
        object.parentName,
      ]),
    ),
    ...edges.map(edge =>
      createRow(edge, `${edge.sourceName} › ${edge.targetName}`, [
        edge.typeName,
        edge.label,
      ]),
    ),
  ].filter(({ description, entries }) => description || entries.length > 0);
}

/** `diagramName` heads the first column, since the table often starts on a page of its own. */
function buildDetailTable(rows, diagramName, t) {
  return createTable(rows, [
    {
      heading: diagramName,
      buildCell: ({ title, subtitle }) => [
        createTextElement('strong', title),
        createTextElement('p', subtitle, 'muted'),
      ],
    },
    {
      heading: t('exports.document.details'),
      buildCell: ({ description, entries }) => [
        createTextElement('p', description),
        createEntryList(entries),
      ],
    },
  ]);
}

function* buildChapter(chapter, { width, height }, t) {
  const { number, name, notationName, scene } = chapter;
  const frame = getPictureFrame(scene);
  const headerHeight =
    HEADER_SPACING + estimateTitleHeight(name, TITLE_FONT_SIZE, width);
  const scale = getFitScale(frame, { width, height: height - headerHeight });
  const rows = listDetailRows(chapter);
  return createHtmlElement(
    'section',
    { id: `chapter-${number}` },
    createHtmlElement(
      'header',
      {},
      createTextElement(
        'strong',
        joinDetails([number, notationName]),
        'overline',
      ),
      createTextElement('h2', name),
    ),
    createBox(
      { width, height: frame.height * scale },
      yield* createPicture(scene),
    ),
    rows.length > 0 && (yield* buildDetailTable(rows, name, t)),
  );
}

function getContentArea({ width, height }) {
  return {
    width: width - 2 * MARGIN,
    height: (height - 2 * MARGIN) * PAGE_FILL_RATIO,
  };
}

function getDiagramArea(paper) {
  const { width, height } = getContentArea(paper);
  return { width, height: height - HEADER_SPACING - TITLE_FONT_SIZE };
}

/**
 * Returns the print job of a project's handbook. `drawings` is [{ model, scene }], one for each chapter.
 * `options` is { pageSize, languageOrder, locale, t, date }, with a `pageSize` of 'a4' or 'letter'.
 */
export function* buildHandbook(bundle, drawings, options) {
  const { pageSize, languageOrder, t } = options;
  const paper = choosePaper(
    pageSize,
    drawings.map(({ scene }) => scene),
    getDiagramArea,
  );
  const area = getContentArea(paper);
  const descriptions = yield* mapInSteps(drawings, ({ model }) =>
    describeModel(model, bundle, options),
  );
  const chapters = drawings.map(({ scene }, index) => ({
    ...descriptions[index],
    number: index + 1,
    scene,
  }));
  return yield* createPrintJob(
    { ...paper, margin: MARGIN },
    {
      title: bundle.project.name,
      language: languageOrder[0],
      style: STYLE,
      content: [
        buildCover(bundle.project.name, chapters.length, area, options),
        buildContents(chapters, t),
        ...(yield* mapInSteps(chapters, chapter =>
          buildChapter(chapter, area, t),
        )),
      ],
    },
  );
}
