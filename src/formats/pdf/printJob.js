// Lengths are in points. Boxes that must fit a page are sized in percent of its width,
// because iOS and Android print CSS lengths at slightly different scales.
import { measureText } from '../../diagram/text/measureText';
import { buildSvgElement, getPictureFrame } from '../svg/serializeSvg';
import { createHtmlElement, createHtmlRoot } from '../xhtml/htmlElements';
import { serializeXmlInSteps } from '../xml/serializeXml';

/** The size at which a diagram prints when there is room: labels are 10.5 points high. */
const POINTS_PER_UNIT = 0.75;
/** A box of the page's full height could spill onto a second page through rounding. */
export const PAGE_FILL_RATIO = 0.98;

const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
// Montserrat is this much wider than the bold face that measureText knows, wrapping included.
const TITLE_WIDTH_RATIO = 1.3;
const TITLE_LINE_HEIGHT_RATIO = 1.25;

const PRINT_STYLE = `
.box { position: relative; overflow: hidden; page-break-inside: avoid; }
.fill, svg { position: absolute; top: 0; right: 0; bottom: 0; left: 0; }
svg { width: 100%; height: 100%; margin: auto; }
`;

/** Returns the factor that fits `size` into `area`, at most `maxScale`. */
export function getFitScale(size, area, maxScale = POINTS_PER_UNIT) {
  return Math.min(area.width / size.width, area.height / size.height, maxScale);
}

/** Returns the size of 'a4' or 'letter' in the orientation that shows `scenes` largest; portrait on a tie. */
export function choosePaper(pageSize, scenes, getDiagramArea) {
  const portrait = PAPER_SIZES[pageSize];
  const landscape = { width: portrait.height, height: portrait.width };
  // The reciprocal gives most weight to the diagrams that print smallest.
  const sumReductions = paper =>
    scenes.reduce(
      (sum, scene) =>
        sum + 1 / getFitScale(getPictureFrame(scene), getDiagramArea(paper)),
      0,
    );
  return sumReductions(landscape) < sumReductions(portrait)
    ? landscape
    : portrait;
}

/** Returns an upper estimate of the height of a heading that wraps at `maxWidth`. */
export function estimateTitleHeight(title, fontSize, maxWidth) {
  const width =
    measureText(title, { font: 'bold', fontSize }) * TITLE_WIDTH_RATIO;
  return Math.ceil(width / maxWidth) * fontSize * TITLE_LINE_HEIGHT_RATIO;
}

/** Returns a box as wide as its parent, with the proportions of `size`. `content` must be positioned absolutely. */
export function createBox(size, content) {
  const heightPercent = ((100 * size.height) / size.width).toFixed(3);
  return createHtmlElement(
    'div',
    { class: 'box', style: `padding-top: ${heightPercent}%` },
    content,
  );
}

/** Returns the picture of `scene`, which fills its positioned parent but is not enlarged. */
export function* createPicture(scene) {
  const svg = yield* buildSvgElement(scene);
  svg.attributes.style = `max-width: ${svg.attributes.width * POINTS_PER_UNIT}pt`;
  return svg;
}

/** Returns the argument of printer.printToPdf. `page` is { width, height, margin }. */
export function* createPrintJob(page, { style, ...documentFields }) {
  const root = createHtmlRoot({
    ...documentFields,
    style: `@page { margin: ${page.margin}pt; }${PRINT_STYLE}${style}`,
  });
  return {
    ...page,
    html: `<!DOCTYPE html>${yield* serializeXmlInSteps(root)}`,
  };
}
