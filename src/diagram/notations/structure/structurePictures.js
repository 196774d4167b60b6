import {
  drawPictureBox,
  drawPictureEllipse,
  drawPictureHexagon,
  drawPictureLine,
  drawPictureShape,
  drawPictureTile,
} from '../pictureParts';

export function drawLandscapePicture() {
  return [
    ...[25, 62].map(x => drawPictureBox([x, 11, 33, 10], 'gold')),
    ...[11, 44, 77].map(x =>
      drawPictureShape(`M${x} 30h26l7 8l-7 8h-26l7 -8Z`, 'teal'),
    ),
    ...[25, 62].map(x => drawPictureBox([x, 55, 33, 10], 'blue')),
  ];
}

export function drawOrgChartPicture() {
  return [
    drawPictureLine('M60 27V48M25 48V38H95V48'),
    drawPictureBox([45, 12, 30, 15], 'teal'),
    ...[12, 47, 82].map(x => drawPictureBox([x, 48, 26, 14], 'white')),
  ];
}

export function drawUseCasePicture() {
  return [
    drawPictureLine('M36 35L62 24M36 41L62 52'),
    drawPictureLine('M24 30v13M16 35h16M17 54l7 -11l7 11', {
      stroke: 'teal.stroke',
    }),
    drawPictureEllipse([19.5, 21, 9, 9], 'teal'),
    ...[14, 43].map(y => drawPictureEllipse([62, y, 42, 19], 'blue')),
  ];
}

export function drawClassPicture() {
  return [
    drawPictureLine('M47 38H73'),
    ...[13, 73].flatMap(x => [
      drawPictureShape(`M${x} 19h34v38h-34ZM${x} 44h34`, 'white'),
      drawPictureBox([x, 19, 34, 12], 'teal', 0),
    ]),
    drawPictureShape('M48 38l5 -3l5 3l-5 3Z', 'teal', { fill: 'teal.stroke' }),
  ];
}

export function drawMindMapPicture() {
  const branches = [
    { d: 'M48 36C38 36 42 17 31 17', x: 9, y: 12, color: 'blue' },
    { d: 'M72 36C82 36 78 17 89 17', x: 89, y: 12, color: 'green' },
    { d: 'M48 40C38 40 42 59 31 59', x: 9, y: 54, color: 'orange' },
    { d: 'M72 40C82 40 78 59 89 59', x: 89, y: 54, color: 'violet' },
  ];
  return [
    ...branches.flatMap(({ d, x, y, color }) => [
      drawPictureLine(d, { stroke: `${color}.stroke`, strokeWidth: 2 }),
      drawPictureBox([x, y, 22, 10], color, 5),
    ]),
    { ...drawPictureBox([45, 30, 30, 16], 'teal', 8), fill: 'teal.stroke' },
  ];
}

export function drawNodesEdgesPicture() {
  return [
    drawPictureLine('M24 26L96 24L60 55Z'),
    drawPictureEllipse([14, 16, 20, 20], 'blue'),
    drawPictureHexagon([83, 15, 25, 19], 'green'),
    drawPictureBox([47, 46, 26, 17], 'orange'),
  ];
}

export function drawBusinessMapPicture() {
  const tiles = [
    ['storefront', 'teal'],
    ['accountGroup', 'gold'],
    ['truck', 'blue'],
    ['cashMultiple', 'green'],
    ['lightbulb', 'orange'],
    ['handshake', 'violet'],
  ];
  return tiles.flatMap(([iconId, color], index) => {
    const x = 17 + (index % 3) * 31;
    const y = 11 + Math.floor(index / 3) * 30;
    return drawPictureTile([x, y, 24, 24], color, iconId);
  });
}
