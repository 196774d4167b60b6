import {
  drawPictureBox,
  drawPictureDiamond,
  drawPictureEllipse,
  drawPictureHexagon,
  drawPictureLine,
  drawPictureShape,
} from '../pictureParts';

const END_STYLE = { strokeWidth: 2.5 };

export function drawCollaborationPicture() {
  return [
    drawPictureBox([8, 12, 104, 52], 'white', 2),
    drawPictureLine('M17 38H111', { stroke: 'divider' }),
    drawPictureShape('M17 12h-7q-2 0 -2 2v48q0 2 2 2h7Z', 'teal', {
      fill: 'teal.stroke',
    }),
    drawPictureLine('M32 25H64M70 31V51H98'),
    drawPictureEllipse([23, 20.5, 9, 9], 'green'),
    drawPictureBox([39, 19, 18, 12], 'teal'),
    drawPictureDiamond([63, 18, 14, 14], 'gold'),
    drawPictureBox([75, 45, 17, 12], 'teal'),
    drawPictureEllipse([98, 46.5, 9, 9], 'red', END_STYLE),
  ];
}

function drawChoreographyTask(x) {
  return [
    drawPictureBox([x, 20, 24, 36], 'white', 4),
    drawPictureShape(
      `M${x} 47h24v5q0 4 -4 4h-16q-4 0 -4 -4ZM${x} 29h24`,
      'white',
      { fill: 'shade' },
    ),
  ];
}

export function drawChoreographyPicture() {
  return [
    drawPictureLine('M20 38H100'),
    drawPictureEllipse([12, 33.5, 9, 9], 'green'),
    ...drawChoreographyTask(31),
    ...drawChoreographyTask(65),
    drawPictureEllipse([99, 33.5, 9, 9], 'red', END_STYLE),
  ];
}

export function drawConversationPicture() {
  return [
    drawPictureLine('M34 36H86M34 40H86', { strokeWidth: 1.25 }),
    drawPictureBox([10, 23, 26, 30], 'teal', 1),
    drawPictureHexagon([49, 29, 22, 18], 'gold'),
    drawPictureBox([84, 23, 26, 30], 'teal', 1),
  ];
}
