import { joinDetails } from '../../diagram/text/joinDetails';
import { DOCUMENT_COLORS } from '../documentColors';
import { formatLongDate } from '../formatValues';
import { getPictureFrame } from '../svg/serializeSvg';
import { createHtmlElement, createTextElement } from '../xhtml/htmlElements';
import {
  choosePaper,
  createBox,
  createPicture,
  createPrintJob,
  estimateTitleHeight,
  getFitScale,
  PAGE_FILL_RATIO,
} from './printJob';

const MARGIN = 30;
const TITLE_FONT_SIZE = 18;
const SUBTITLE_HEIGHT = 34;
const MIN_CONTENT_WIDTH = 360;
// PDF viewers refuse a page over 14,400 points. This leaves room for the largest header and margins.
const MAX_PICTURE_AREA = { width: 14000, height: 12000 };
// The header grows with a page beyond this side length, so that it stays readable when the whole page is shown.
const STANDARD_SIDE_LENGTH = 700;
const MAX_HEADER_SCALE = 5;

function fitPageToScene(scene, title) {
  const frame = getPictureFrame(scene);
  const scale = getFitScale(frame, MAX_PICTURE_AREA);
  const sideLength = Math.sqrt(frame.width * frame.height) * scale;
  const headerScale = Math.min(
    Math.max(sideLength / STANDARD_SIDE_LENGTH, 1),
    MAX_HEADER_SCALE,
  );
  const contentWidth = Math.max(
    frame.width * scale,
    MIN_CONTENT_WIDTH * headerScale,
  );
  const titleHeight = estimateTitleHeight(
    title,
    TITLE_FONT_SIZE * headerScale,
    contentWidth,
  );
  const contentHeight =
    titleHeight + SUBTITLE_HEIGHT * headerScale + frame.height * scale;
  const margins = 2 * MARGIN * headerScale;
  return {
    width: Math.ceil(contentWidth + margins),
    height: Math.ceil((contentHeight + margins) / PAGE_FILL_RATIO),
    headerScale,
  };
}

function getDiagramArea({ width, height }) {
  return {
    width: width - 2 * MARGIN,
    height: height - 2 * MARGIN - TITLE_FONT_SIZE - SUBTITLE_HEIGHT,
  };
}

function buildStyle(headerScale) {
  const formatLength = points => `${(points * headerScale).toFixed(1)}pt`;
  return `
main { display: flex; flex-direction: column; padding: ${formatLength(MARGIN)}; }
header { flex: none; padding-bottom: ${formatLength(8)}; border-bottom: ${formatLength(1.5)} solid ${DOCUMENT_COLORS.accent}; font-size: ${formatLength(10)}; }
h1 { margin-bottom: ${formatLength(2)}; font-size: ${formatLength(TITLE_FONT_SIZE)}; }
figure { position: relative; flex: 1; margin-top: ${formatLength(8)}; }
`;
}

/**
 * Returns the print job that puts `scene` on one page, under its `title`, project and date.
 * `pageSize` is 'fit', 'a4' or 'letter'. A `heightRatio` below 1 leaves more of the page empty.
 */
export function* buildDiagramPage(
  { scene, title, projectName },
  { pageSize, languageOrder, locale, date, heightRatio = 1 },
) {
  const {
    width,
    height,
    headerScale = 1,
  } = pageSize === 'fit'
    ? fitPageToScene(scene, title)
    : choosePaper(pageSize, [scene], getDiagramArea);
  const main = createHtmlElement(
    'main',
    { class: 'fill' },
    createHtmlElement(
      'header',
      {},
      createTextElement('h1', title),
      createTextElement(
        'p',
        joinDetails([projectName, formatLongDate(date, locale)]),
        'muted',
      ),
    ),
    createHtmlElement('figure', {}, yield* createPicture(scene)),
  );
  return yield* createPrintJob(
    { width, height, margin: 0 },
    {
      title,
      language: languageOrder[0],
      style: buildStyle(headerScale),
      content: createBox(
        { width, height: height * PAGE_FILL_RATIO * heightRatio },
        main,
      ),
    },
  );
}
