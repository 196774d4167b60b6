import {
  drawPictureBox,
  drawPictureDiamond,
  drawPictureEllipse,
  drawPictureHexagon,
  drawPictureLine,
  drawPictureTile,
} from '../pictureParts';

export function drawFlowChartPicture() {
  return [
    drawPictureLine('M44 18V58M44 38H74'),
    drawPictureBox([29, 6, 30, 12], 'green', 6),
    drawPictureDiamond([33, 27, 22, 22], 'gold'),
    drawPictureBox([30, 57, 28, 13], 'teal'),
    drawPictureBox([70, 31, 28, 14], 'teal'),
  ];
}

export function drawEpcPicture() {
  return [
    drawPictureLine('M45 18V58M45 38H78'),
    drawPictureHexagon([26, 6, 38, 14], 'violet'),
    drawPictureBox([27, 31, 36, 14], 'green', 4),
    drawPictureHexagon([26, 56, 38, 14], 'violet'),
    drawPictureEllipse([72, 31, 27, 14], 'gold'),
  ];
}

function drawPictureUnit(x, y) {
  return [
    drawPictureEllipse([x, y, 38, 18], 'gold'),
    drawPictureLine(`M${x + 7} ${y + 2}v14`, { stroke: 'gold.stroke' }),
  ];
}

export function drawEpcOrgChartPicture() {
  return [
    drawPictureLine('M60 28V38M30 48V38H90V48'),
    ...drawPictureUnit(41, 11),
    ...drawPictureUnit(11, 47),
    ...drawPictureUnit(71, 47),
  ];
}

export function drawUmlActivityPicture() {
  const solidStyle = { fill: 'teal.stroke' };
  return [
    drawPictureLine('M12 38H34M34 26H86M34 50H86M86 38H104'),
    drawPictureEllipse([8, 33, 10, 10], 'teal', solidStyle),
    drawPictureLine('M34 19V57M86 19V57', {
      stroke: 'teal.stroke',
      strokeWidth: 4,
    }),
    drawPictureBox([46, 19, 28, 14], 'teal', 6),
    drawPictureBox([46, 43, 28, 14], 'teal', 6),
    drawPictureEllipse([100, 31, 14, 14], 'white'),
    drawPictureEllipse([104, 35, 6, 6], 'teal', solidStyle),
  ];
}

export function drawClinicalPathwayPicture() {
  return [
    drawPictureLine('M30 23H90M60 23V54H90'),
    ...drawPictureTile([9, 12, 28, 22], 'blue', 'stethoscope'),
    drawPictureDiamond([50, 13, 20, 20], 'gold'),
    ...drawPictureTile([83, 12, 28, 22], 'green', 'pill'),
    ...drawPictureTile([83, 43, 28, 22], 'red', 'hospitalBox'),
  ];
}
