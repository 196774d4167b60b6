import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { Primitives } from '../../../components/canvas/Primitives';
import { useTheme } from '../../../context/ThemeContext';
import {
  drawPictureBox,
  drawPictureDiamond,
  drawPictureEllipse,
  drawPictureLine,
} from '../../../diagram/notations/pictureParts';

const VIEW_WIDTH = 300;
const VIEW_HEIGHT = 176;

const drawArrowHead = ([x, y]) =>
  drawPictureLine(`M${x - 1.5} ${y}l-7 -3.5v7Z`, { fill: 'edge' });

const PRIMITIVES = [
  drawPictureLine(
    'M45 88h22M137 88h18M181 68V51q0 -8 8 -8h18M181 108v17q0 8 8 8h18',
  ),
  ...[
    [73, 88],
    [161, 88],
    [213, 43],
    [213, 133],
  ].map(drawArrowHead),
  drawPictureEllipse([19, 75, 26, 26], 'green'),
  drawPictureBox([73, 67, 64, 42], 'white', 8),
  drawPictureLine('M89 83h32M89 93h20', { stroke: 'divider', strokeWidth: 4 }),
  drawPictureDiamond([161, 68, 40, 40], 'gold'),
  drawPictureLine('M176 83l10 10m0 -10l-10 10', { stroke: 'gold.stroke' }),
  drawPictureBox([213, 26, 52, 34], 'white', 7),
  { ...drawPictureBox([213, 116, 52, 34], 'white', 7), dash: [3, 4] },
];

export function EmptyLibraryPicture({ width }) {
  const { colors } = useTheme();
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Ellipse cx={150} cy={88} rx={150} ry={88} fill={colors.controlTint} />
      <Primitives primitives={PRIMITIVES} />
      <Circle
        cx={263}
        cy={149}
        r={15}
        fill={colors.selectionStroke}
        stroke={colors.pageBackground}
        strokeWidth={2}
      />
      <Path
        d="M257.5 149h11M263 143.5v11"
        stroke={colors.accentForeground}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
