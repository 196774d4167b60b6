import { getIconPath } from '../../icons/iconLibrary';
import { getRoundedOutline } from '../../shapes/outlines';
import { buildRectanglePath } from '../../shapes/paths';
import { drawIcon, drawPath, drawTextBlock } from '../../shapes/primitives';
import { roundUpToEven } from '../../shapes/shapeFactories';
import { wrapLabel } from '../../text/wrapText';

const TEXT_WIDTH = 128;
const TEXT_LEFT = 40;
const PADDING_RIGHT = 12;
const MIN_HEADER_HEIGHT = 48;
const HEADER_PADDING = 8;
const DETAIL_PADDING = 6;
const ROW_GAP = 3;
const ICON_CENTER_X = 22;
const TYPE_ICON_SIZE = 20;
const ROW_ICON_SIZE = 14;
const CHECKBOX_PATH = 'M3 3H21V21H3ZM5 5V19H19V5Z';

function measureDetailRows({
  responsibleRole = '',
  timeFrame = '',
  checklist = [],
}) {
  return [
    { iconPath: getIconPath('account'), text: responsibleRole },
    { iconPath: getIconPath('clockOutline'), text: timeFrame },
    ...checklist.map(text => ({ iconPath: CHECKBOX_PATH, text })),
  ]
    .filter(({ text }) => text.trim())
    .map(({ iconPath, text }) => ({
      iconPath,
      block: wrapLabel({ text }, { maxWidth: TEXT_WIDTH, fontSize: 12 }),
    }));
}

function measureCard(content) {
  const title = wrapLabel(content, { maxWidth: TEXT_WIDTH });
  const headerHeight = Math.max(
    MIN_HEADER_HEIGHT,
    title.height + 2 * HEADER_PADDING,
  );
  const rows = [];
  let bottom = headerHeight;
  for (const row of measureDetailRows(content.object.builtIn)) {
    const y = bottom + (rows.length === 0 ? DETAIL_PADDING : ROW_GAP);
    rows.push({ ...row, y });
    bottom = y + row.block.height;
  }
  const textWidth = Math.max(
    TEXT_WIDTH,
    title.width,
    ...rows.map(({ block }) => block.width),
  );
  return {
    width: roundUpToEven(TEXT_LEFT + textWidth + PADDING_RIGHT),
    height: roundUpToEven(rows.length > 0 ? bottom + DETAIL_PADDING : bottom),
    headerHeight,
    title,
    rows,
  };
}

function drawDetailRow({ iconPath, block, y }) {
  return [
    drawIcon(iconPath, {
      x: ICON_CENTER_X - ROW_ICON_SIZE / 2,
      y,
      size: ROW_ICON_SIZE,
      fill: 'textMuted',
    }),
    ...drawTextBlock(
      block,
      { x: TEXT_LEFT, y, width: block.width, height: block.height },
      { anchor: 'start', fill: 'textMuted' },
    ),
  ];
}

function drawDetails({ width, height }, { headerHeight, rows }, cornerRadius) {
  const arc = `a${cornerRadius} ${cornerRadius} 0 0 1`;
  const background =
    `M0 ${headerHeight}H${width}V${height - cornerRadius}${arc} ${-cornerRadius} ${cornerRadius}` +
    `H${cornerRadius}${arc} ${-cornerRadius} ${-cornerRadius}Z`;
  return rows.length > 0
    ? [
        drawPath(background, {
          fill: 'surface',
          stroke: 'divider',
          strokeWidth: 1,
        }),
        ...rows.flatMap(drawDetailRow),
      ]
    : [];
}

/**
 * Creates a card: the icon of the step's kind and its label, above a row each for the responsible
 * role, the time frame and every checklist line.
 */
export function createClinicalCardShape(iconId, cornerRadius) {
  const drawTypeIcon = (centerX, centerY, fill) =>
    drawIcon(getIconPath(iconId), {
      x: centerX - TYPE_ICON_SIZE / 2,
      y: centerY - TYPE_ICON_SIZE / 2,
      size: TYPE_ICON_SIZE,
      fill,
    });
  return {
    symbolSize: { width: 44, height: 30 },
    drawSymbol: (size, { fill, stroke }) => [
      drawPath(buildRectanglePath(size, cornerRadius), { fill, stroke }),
      drawTypeIcon(size.width / 2, size.height / 2, stroke),
    ],
    measure(content) {
      const metrics = measureCard(content);
      return { ...metrics, outline: getRoundedOutline(metrics, cornerRadius) };
    },
    draw(size, metrics, { fill, stroke }) {
      const { title, headerHeight } = metrics;
      const body = buildRectanglePath(size, cornerRadius);
      return [
        drawPath(body, { fill }),
        drawTypeIcon(ICON_CENTER_X, headerHeight / 2, stroke),
        ...drawTextBlock(
          title,
          { x: TEXT_LEFT, width: title.width, height: headerHeight },
          { anchor: 'start' },
        ),
        ...drawDetails(size, metrics, cornerRadius),
        drawPath(body, { stroke }),
      ];
    },
  };
}
